{% extends "layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<p>Maksab is run by <bdi>{{ operator_name }}</bdi>. This page says what the app stores and what it sends. It has no advertising and no analytics or tracking tools, and we do not sell your data.</p>

<h2>Without an account</h2>
<p>Everything you enter stays on your phone, and all costs are worked out there. Nothing about your business reaches us.</p>

<h2>With an account</h2>
<p>So that you can sign in and open your business on other devices, our server stores:</p>
<ul>
  <li>Your email address, and when you created the account, signed in and last used each sign-in.</li>
  <li>A copy of what you enter: business details, materials and their price history, items, recipes, channels, prices, expected sales, fixed costs, months, dismissed suggestions and your choice about the AI features. Each entry carries the time of its last change and a random code for the device that made it.</li>
  <li>Entries that you deleted, marked as deleted, so that your other devices learn of it and you can undo it.</li>
  <li>Your plan, its dates and the store’s reference for the purchase. Apple or Google takes the payment, and we never see your card.</li>
  <li>How many questions and photo readings you used or attempted each day.</li>
</ul>
<p>Sign-in codes reach you through our email provider. To limit abuse we count sign-in requests per network address for an hour, and keep a scrambled form of the email address and the code for about a week. The app’s server logs hold no email or network addresses and no business data.</p>

<h2>Photo reading and the assistant</h2>
{% if ai_provider_name %}
<p>These features use an AI provider, <bdi>{{ ai_provider_name }}</bdi>. Nothing is sent to it until you have signed in and agreed, and you can withdraw your agreement in Settings at any time.</p>
<ul>
  <li><strong>A photo</strong> that you choose to have read goes to our server, which removes its location and other hidden details and passes it to the provider. Whatever is visible in it is sent. We delete it when the reading ends.</li>
  <li><strong>A question</strong> goes to the provider with the recent messages of that chat and a summary of your business: its details, the names of your items, materials and channels, and their costs, prices, sales and profits. The chat history is kept on your phone.</li>
  <li><strong>The answer, or the rows read from a photo,</strong> can be fetched from our server for a day, in case the connection drops. Our routine clean-up then deletes them.</li>
</ul>
<p>We do not give the provider your email address. It handles what it receives under its own terms, and may do so outside your country.</p>
{% else %}
<p>These features are switched off on this service, so nothing is sent to an AI provider.</p>
{% endif %}

<h2>Phone permissions</h2>
<p>The camera and the photo picker are used only for documents that you choose. Notifications are used only to remind you before a free trial ends, and the phone creates that reminder itself.</p>

<h2>Deleting your data</h2>
<p>We keep your data until you delete the account. Do that in the app’s Settings, which also erases the phone’s copy, or on the <a href="{{ url_for('deletion_page.show_email_form', lang=language) }}">account deletion page</a>. The account and everything stored with it leave our database at once, and leave backups as those are replaced. Deleting the account does not cancel a store subscription.</p>

<h2>Contact</h2>
<p>To ask about your data, get a copy of it or have it corrected, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
<p><a href="{{ url_for('.show_terms', lang=language) }}">Terms of use</a></p>
{% endblock %}

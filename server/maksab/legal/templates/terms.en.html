{% extends "layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>Maksab is provided by <bdi>{{ operator_name }}</bdi>. By using it you accept these terms.</p>

<h2>What Maksab does</h2>
<p>It works out costs, profits and projections from the figures that you enter, so its results are only as good as those figures. It is not accounting, tax or legal advice. Check the VAT rate and the end-of-service estimate against your own obligations. Your prices and decisions are yours.</p>
<p>Photo readings and the assistant’s answers come from an AI model and can be wrong. Check them before you rely on them.</p>

<h2>Your account and data</h2>
<p>What you enter belongs to you. We use it only to provide the service, as the <a href="{{ url_for('.show_privacy_policy', lang=language) }}">privacy policy</a> describes. Anyone who can read your email can sign in to your account, so keep it secure. Without an account, the only copy of your data is on your phone.</p>

<h2>The free plan and Maksab Pro</h2>
<ul>
  <li>The free plan covers 10 items that are not archived, 2 channels or categories, the current month and the top suggestion.</li>
  <li>Pro lifts those limits, opens the planning screens, and includes 10 questions and 10 photo readings a day. Unused ones do not carry over.</li>
  <li>Where Pro is on sale, you buy it monthly or yearly from the App Store or Google Play, at the price shown before you confirm. It belongs to the Maksab account that you were signed in to.</li>
  <li>A subscription renews by itself until you cancel it in the store. Cancel at least a day before the period ends. Removing the app or deleting the account does not cancel it.</li>
  <li>A free trial is given once, to eligible new subscribers, and becomes a paid subscription unless you cancel it in the same way.</li>
  <li>Refunds follow the store’s rules.</li>
  <li>When Pro ends nothing is deleted, and your totals still count everything. Adding past the limits, other months and the Pro screens then need Pro again.</li>
</ul>

<h2>Fair use</h2>
<p>Do not use Maksab unlawfully, send documents that you have no right to share, or try to disrupt the service or get around its limits. We may suspend an account that does.</p>

<h2>Availability and responsibility</h2>
<p>We work to keep the service running, but cannot promise that it is never interrupted or wrong. As far as the law allows, we are not liable for lost profit or other indirect loss. Nothing here takes away rights that the law of your country gives you.</p>

<h2>Changes and contact</h2>
<p>This page always shows the current terms. Questions go to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endblock %}

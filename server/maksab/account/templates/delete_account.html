{% extends "layout.html" %}

{% set text = {
  "en": {
    "title": "Delete your account",
    "summary": "This permanently deletes your Maksab account and everything stored with it: your business, materials, items, prices, months and scans. It cannot be undone.",
    "devices": "The copy on your phone stays until you erase it. The app asks you the next time it connects.",
    "subscription": "If you have a subscription, cancel it in the App Store or Google Play. Deleting the account does not stop its payments.",
    "email_label": "Your account's email",
    "send_code": "Email me a code",
    "code_sent": "We sent a 6-digit code to",
    "code_label": "Code",
    "confirm": "Delete my account for good",
    "restart": "Get a new code or change the email",
    "deleted": "We deleted the account and all its data:",
    "no_account": "There is no account with this email, so there was nothing to delete:",
    "invalid_email": "Enter an email such as name@example.com.",
    "invalid_code": "Enter the 6 digits from the email.",
    "code_incorrect": "That code is not right. Check it and try again.",
    "code_expired": "That code no longer works. Ask for a new one.",
    "wait": "Too many tries. Minutes to wait:",
    "failure": "Something went wrong. Try again in a moment.",
  },
  "ar": {
    "title": "حذف حسابك",
    "summary": "سيُحذف حسابك في مكسب نهائيًا مع كل ما حُفظ فيه: نشاطك وموادك وأصنافك وأسعارك وأشهرك وصورك. لا يمكن التراجع عن ذلك.",
    "devices": "تبقى النسخة الموجودة على هاتفك حتى تمسحها، وسيسألك التطبيق عنها عند اتصاله التالي.",
    "subscription": "إن كان لديك اشتراك فألغِه من App Store أو Google Play، فحذف الحساب لا يوقف الدفع.",
    "email_label": "البريد الإلكتروني لحسابك",
    "send_code": "أرسل لي رمزًا",
    "code_sent": "أرسلنا رمزًا من 6 أرقام إلى",
    "code_label": "الرمز",
    "confirm": "احذف حسابي نهائيًا",
    "restart": "اطلب رمزًا جديدًا أو غيّر البريد",
    "deleted": "حذفنا الحساب وكل بياناته:",
    "no_account": "لا يوجد حساب بهذا البريد، فلم يُحذف شيء:",
    "invalid_email": "أدخل بريدًا إلكترونيًا مثل name@example.com.",
    "invalid_code": "أدخل الأرقام الستة الواردة في الرسالة.",
    "code_incorrect": "الرمز غير صحيح. تحقق منه وحاول مجددًا.",
    "code_expired": "لم يعد هذا الرمز صالحًا. اطلب رمزًا جديدًا.",
    "wait": "محاولات كثيرة. مدة الانتظار بالدقائق:",
    "failure": "حدث خطأ. حاول مجددًا بعد قليل.",
  },
}[language] %}

{% macro render_error(invalid_input_text) %}
  {% if error %}
    <p class="error" id="error" role="alert">
      {%- if error.retry_after_seconds %}{{ text.wait }} {{ (error.retry_after_seconds / 60) | round(0, "ceil") | int }}
      {%- elif error.code == "invalid_request" %}{{ invalid_input_text }}
      {%- else %}{{ text.get(error.code, text.failure) }}{% endif -%}
    </p>
  {% endif %}
{% endmacro %}

{% block title %}{{ text.title }}{% endblock %}

{% block content %}
  {% set error_attributes = {"aria-invalid": "true", "aria-describedby": "error"} if error else {} %}
  {% if step == "email" %}
    <p>{{ text.summary }}</p>
    <p class="secondary">{{ text.devices }}</p>
    <p class="secondary">{{ text.subscription }}</p>
    <form method="post" action="{{ url_for('.request_deletion_code', lang=language) }}">
      <label for="email">{{ text.email_label }}</label>
      <input id="email" name="email" type="email" dir="ltr" autocomplete="email" required value="{{ email }}"{{ error_attributes | xmlattr }}>
      {{ render_error(text.invalid_email) }}
      <button>{{ text.send_code }}</button>
    </form>
  {% elif step == "code" %}
    <p>{{ text.code_sent }} <bdi><strong>{{ email }}</strong></bdi></p>
    <p class="secondary">{{ text.summary }}</p>
    <form method="post" action="{{ url_for('.confirm_deletion', lang=language) }}">
      <input type="hidden" name="email" value="{{ email }}">
      <label for="code">{{ text.code_label }}</label>
      <input id="code" name="code" inputmode="numeric" dir="ltr" autocomplete="one-time-code" required autofocus{{ error_attributes | xmlattr }}>
      {{ render_error(text.invalid_code) }}
      <button class="danger">{{ text.confirm }}</button>
    </form>
    <p><a href="{{ url_for('.request_deletion_code', lang=language) }}">{{ text.restart }}</a></p>
  {% else %}
    <p role="status">{{ text[step] }} <bdi><strong>{{ email }}</strong></bdi></p>
    {% if step == "deleted" %}<p class="secondary">{{ text.devices }}</p>{% endif %}
    <p class="secondary">{{ text.subscription }}</p>
  {% endif %}
{% endblock %}

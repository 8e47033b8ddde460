<!doctype html>
<html lang="{{ language }}">
  <body>
    <div dir="{{ 'rtl' if language == 'ar' else 'ltr' }}" style="max-width: 480px; margin: 0 auto; padding: 24px; font: 16px/1.7 system-ui, sans-serif; color: #14202b">
      <p style="font-size: 24px; font-weight: 700; color: #0f766e">{{ "مكسب" if language == "ar" else "Maksab" }}</p>
      <p>{{ instruction }}</p>
      <p dir="ltr" style="padding: 16px; border-radius: 12px; background: #e0f2ef; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
      <p style="color: #5b6775">{{ notice }}</p>
    </div>
  </body>
</html>

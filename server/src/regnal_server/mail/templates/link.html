{#- Mail clients support only tables and inline styles. Nothing is loaded from a server. -#}
{%- set body_font = "font-family:Outfit,-apple-system,'Segoe UI',Helvetica,Arial,sans-serif" -%}
{%- set heading_font = "font-family:Syne,'Avenir Next','Segoe UI',Helvetica,Arial,sans-serif" -%}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;background:#050505">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#050505">
    <tr><td align="center" style="padding:40px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;{{ body_font }}">
        <tr><td style="padding:0 8px 24px;{{ heading_font }};font-size:22px;font-weight:700;color:#ededed">
          <span aria-hidden="true" style="color:#e3be6a;font-size:28px">&#9819;</span>&nbsp;Regnal
        </td></tr>
        <tr><td bgcolor="#111111" style="padding:32px 24px;border:1px solid #1e1e1e;border-radius:16px">
          <h1 style="margin:0 0 12px;{{ heading_font }};font-size:30px;line-height:36px;color:#ededed">{{ heading }}</h1>
          <p style="margin:0 0 28px;font-size:16px;line-height:24px;color:#a0a0a0">{{ instruction }}</p>
          <a href="{{ link }}" style="display:block;padding:16px 24px;border-radius:26px;background:#ededed;color:#050505;font-size:16px;font-weight:600;line-height:20px;text-align:center;text-decoration:none">{{ action }}</a>
          <p style="margin:28px 0 0;padding-top:20px;border-top:1px solid #1e1e1e;font-size:13px;line-height:20px;color:#a0a0a0">
            The link works once and expires in {{ lifetime_minutes }} minutes. If the button does nothing, copy this address:<br>
            <a href="{{ link }}" style="color:#e3be6a;text-decoration:none;word-break:break-all">{{ link }}</a>
          </p>
        </td></tr>
        <tr><td style="padding:24px 8px 0;font-size:13px;line-height:20px;color:#a0a0a0">
          If you didn't ask for this, ignore it and nothing will change.<br>
          No ads, no analytics, no tracking.
        </td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>

{# Mail clients need tables and inline styles. Colors use rgb() so that the code is the only six-digit number. #}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="format-detection" content="telephone=no" />
    <title>Your Triple Bill sign-in code</title>
  </head>
  <body style="margin: 0; background-color: black">
    <div style="display: none">Your Triple Bill sign-in code is {{ code }}</div>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background-color: black; background-image: linear-gradient(rgb(61, 9, 13), black 260px)">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
            <tr>
              <td style="padding-bottom: 24px; color: white; font: 600 22px/26px Fraunces, Georgia, serif">
                Triple <span style="color: rgb(255, 97, 102)">Bill</span>
              </td>
            </tr>
            <tr>
              <td style="padding: 24px; border-radius: 16px; background-color: rgb(22, 22, 24)">
                <h1 style="margin: 0 0 8px; color: white; font: 600 28px/34px Fraunces, Georgia, serif">Your sign-in code</h1>
                <p style="margin: 0 0 24px; color: rgb(220, 220, 224); font-size: 15px; line-height: 22px">
                  Enter it in the app to sign in. It expires in {{ lifetime_minutes }}&nbsp;minutes.
                </p>
                <p style="margin: 0; padding: 16px 0 16px 10px; border-radius: 12px; background-color: rgb(38, 38, 41); color: white; font-size: 34px; font-weight: 600; line-height: 40px; letter-spacing: 10px; text-align: center">{{ code }}</p>
              </td>
            </tr>
            <tr>
              <td style="padding-top: 16px; color: rgb(163, 163, 168); font-size: 13px; line-height: 18px">
                Didn't ask for a code? You can ignore this email.<br />Nobody can sign in without it.
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>

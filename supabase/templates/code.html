<div style="background: #f3f7fb; padding: 32px 16px; font-family: Inter, Helvetica, Arial, sans-serif; color: #1e3350">
  <div
    style="
      max-width: 420px;
      margin: 0 auto;
      padding: 28px;
      background: #ffffff;
      border: 1px solid #c4d4e7;
      border-radius: 18px;
    "
  >
    <h1 style="margin: 0; font-size: 22px; color: #0a1422">Your Dishmanac code</h1>
    <p style="margin: 20px 0; font-size: 36px; font-weight: 800; letter-spacing: 8px; color: #00636a">{{ .Token }}</p>
    <p style="margin: 0; font-size: 15px; line-height: 22px">
      Type it into the app. It works once, and nobody from Dishmanac will ever ask you for it.
    </p>
    <p style="margin: 16px 0 0; font-size: 13px; color: #3f5c79">
      If you didn’t ask for a code, you can ignore this e-mail.
    </p>
  </div>
</div>

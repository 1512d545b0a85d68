<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test checkout</title>
<style>
  * { box-sizing: border-box; margin: 0; }
  body { background: #eef1f6; color: #16202e; font: 16px/1.45 system-ui, sans-serif; }
  header { background: #14284b; color: #fff; padding: 24px 20px 72px; text-align: center; }
  header strong { display: block; font-size: 19px; }
  header span { color: #c5d2ea; font-size: 14px; }
  main { background: #fff; border-radius: 18px; box-shadow: 0 8px 28px #14284b1f; margin: -48px auto 24px; padding: 28px 22px 22px; text-align: center; width: min(420px, 100% - 32px); }
  h1 { border-radius: 20px; display: inline-block; font-size: 15px; padding: 5px 14px; }
  .pending h1 { background: #e6f1fb; color: #0c447c; }
  .confirmed h1 { background: #eaf3de; color: #27500a; }
  .failed h1 { background: #fcebeb; color: #a32d2d; }
  .amount { font-size: 38px; font-weight: 700; margin: 12px 0 18px; overflow-wrap: anywhere; }
  .amount small { color: #566173; font-size: 17px; font-weight: 500; }
  dl div { border-top: 1px solid #e1e6ee; display: flex; justify-content: space-between; padding: 12px 0; }
  dt, form p { color: #566173; }
  dd { font-weight: 600; }
  form { display: grid; gap: 10px; margin-top: 14px; }
  button { background: #fff; border: 1px solid #c3cbd9; border-radius: 12px; color: inherit; cursor: pointer; font: inherit; font-weight: 600; min-height: 52px; }
  button.primary { background: #1d4fb8; border: 0; color: #fff; }
  button:active { opacity: 0.8; }
</style>
</head>
<body class="{status}">
<header><strong>Test payment provider</strong><span>No real money moves here</span></header>
<main>
  <h1>{heading}</h1>
  <p class="amount">{amount} <small>birr</small></p>
  <dl>
    <div><dt>To</dt><dd>Zur</dd></div>
    <div><dt>Reference</dt><dd>{provider_ref}</dd></div>
  </dl>
  <form method="post">{buttons}</form>
</main>
</body>
</html>

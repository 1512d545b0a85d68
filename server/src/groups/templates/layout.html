<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:title" content="Join an equb on Zur · በዙር እቁብ ይቀላቀሉ" />
    <title>Zur · ዙር</title>
    <style>
      @font-face {
        font-family: Ethiopic;
        src: local('Noto Sans Ethiopic'), local('Kefa'), url('../fonts/ethiopic.ttf');
        unicode-range: U+1200-139F;
        font-display: swap;
      }
      :root { --page: #f5f5f0; --card: #fff; --border: #d3d1c7; --text: #1a1a18; --muted: #6b6a64; --tint: #eaf3de; --on-tint: #27500a; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #111512; --card: #1b211d; --border: #343c36; --text: #f1f2ec; --muted: #a5aaa1; --tint: #1c3324; --on-tint: #a9ddb4; }
      }
      body { margin: 0; background: var(--page); color: var(--text); font: 15px/22px Ethiopic, system-ui, sans-serif; text-align: center; }
      header { padding: 32px 16px 64px; background: linear-gradient(160deg, #0f3d24, #1a6b3c); color: #fff; font-size: 22px; font-weight: 700; }
      svg { display: block; margin: 0 auto 12px; }
      main { box-sizing: border-box; width: min(100% - 32px, 400px); margin: -40px auto 32px; padding: 24px 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
      h1 { margin: 0 0 16px; font-size: 20px; line-height: 30px; }
      h1 span { display: block; }
      p { margin: 12px 0 0; color: var(--muted); }
      code { display: block; margin: 8px 0 16px; padding: 16px 0 16px 6px; border-radius: 12px; background: var(--tint); color: var(--on-tint); font: 700 36px/44px ui-monospace, monospace; letter-spacing: 6px; user-select: all; }
      a { display: block; margin-bottom: 16px; padding: 15px; border-radius: 12px; background: #1a6b3c; color: #fff; font-weight: 600; text-decoration: none; }
      a:active { background: #0f3d24; }
    </style>
  </head>
  <body>
    <header>
      <svg width="64" height="64" viewBox="-32 -32 64 64" aria-hidden="true">
        <circle r="24" fill="none" stroke="#fff" stroke-width="10" stroke-linecap="round" pathLength="8" stroke-dasharray="0 1" />
        <circle cy="-24" r="7" fill="#f5a623" />
      </svg>
      Zur · <span lang="am">ዙር</span>
    </header>
    <main>{{content}}</main>
  </body>
</html>

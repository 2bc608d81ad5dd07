@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url("../fonts/inter-latin.woff2") format("woff2");
}

@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url("../fonts/inter-latin-extended.woff2") format("woff2");
  unicode-range: U+100-17F, U+218-21B, U+20A0-20AB, U+20AD-20BF;
}

:root {
  color-scheme: light dark;
  --header: #1a3c5e;
  --on-header: #fff;
  --on-header-muted: #c6cfd7;
  --header-overlay: #ffffff29;
  --primary: #1a3c5e;
  --on-primary: #fff;
  --accent: #e2b94b;
  --on-accent: #12283f;
  --background: #f5f7fa;
  --surface: #fff;
  --tint: #e8ecf0;
  --foreground: #0d1117;
  --muted: #5b6673;
  --border: #e1e4e8;
  --control-border: #8a94a0;
  --frame-border: #8a94a040;
  --info: #1b66b8;
  --info-tint: #e8f1fb;
  --success: #1a7f37;
  --success-tint: #ebf7ee;
  --warning: #8f5f00;
  --warning-tint: #fdf3d7;
  --error: #cf222e;
  --error-tint: #fef0f0;
  --card-radius: 16px;
  --button-radius: 14px;
  --input-radius: 12px;
  --gutter: 16px;
  --content-width: 560px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #12283f;
    --primary: #6aaaea;
    --on-primary: #0d1117;
    --accent: #f0c96b;
    --background: #0d1117;
    --surface: #161b22;
    --tint: #1f2937;
    --foreground: #f0f6fc;
    --muted: #9aa4af;
    --border: #2a313a;
    --control-border: #636e7b;
    --info: #6aaaea;
    --info-tint: #14253a;
    --success: #3fb950;
    --success-tint: #13271a;
    --warning: #e3b341;
    --warning-tint: #2b2412;
    --error: #ff7b72;
    --error-tint: #321a1c;
  }
}

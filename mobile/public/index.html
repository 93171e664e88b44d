<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fcfaf5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121714" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fcfaf5;
        word-break: keep-all;
        overflow-wrap: anywhere;
      }
      #root {
        display: flex;
      }
      .scene {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        contain: strict;
      }
      .covered {
        content-visibility: hidden;
        pointer-events: none;
      }
      @supports not (content-visibility: hidden) {
        .covered {
          visibility: hidden;
        }
      }
      .drawing,
      .drawing svg {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        border-radius: inherit;
      }
      :focus-visible {
        outline: 2px solid #28533a;
        outline-offset: -2px;
      }
      [role='link']:focus-visible {
        outline-offset: 3px;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          /* Not zero, because a dialog waits for the end of its animation. */
          animation-duration: 1ms !important;
          transition-duration: 0s !important;
          scroll-behavior: auto !important;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121714;
        }
        :focus-visible {
          outline-color: #a9d6b6;
        }
      }
    </style>
    <script>
      // The server cannot tell who opens a shared link, so its page asks here.
      document.documentElement.classList.toggle('signed-in', 'token' in localStorage);
      // A browser's first use of dates is slow, so it happens while the app downloads.
      setTimeout(() => new Date().toLocaleDateString());
    </script>
  </head>
  <body>
    <noscript>이 앱을 쓰려면 JavaScript를 켜 주세요. Please turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>

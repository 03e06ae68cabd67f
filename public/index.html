<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="See the stage or field from the seat on your ticket, with no signal." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#081633" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        word-break: auto-phrase;
        overflow: hidden;
        overscroll-behavior: none;
        background: #ffffff;
      }
      #root {
        display: flex;
      }
      /* A frame is transparent only while its scheme matches that of the page inside it. */
      iframe {
        color-scheme: light;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #081633;
        }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScriptを有効にしてください。 This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Jualan preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/fonts/MaterialDesignIcons.ttf);
      }
      html {
        height: 100%;
        overflow: clip;
        background: #e4e8f3;
      }
      /* The transform keeps sheets and dialogs inside the phone's width on a wide window. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
        -webkit-font-smoothing: antialiased;
      }
      input,
      textarea {
        outline: none;
      }
      /* Gesture Handler's default would stop a touch on a row or a chart from scrolling. */
      #root [style*='touch-action: none'] {
        touch-action: pan-y !important;
      }
      /* The front tab covers the others. If they inherited pointer-events: none, each tab switch would repaint two tabs. */
      #root [style*='z-index: -1'] > * {
        pointer-events: auto;
      }
      /* A FlashList inside a screen with display: none measures for ever and freezes the page. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="%API_URL%"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=%DEV%&minify=false&lazy=false"></script>
  </body>
</html>

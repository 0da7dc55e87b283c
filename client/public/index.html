<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      [lang='ko'] {
        word-break: keep-all;
      }
      /*
       * The navigators take a covered screen out of the layout, where its list sees rows of no
       * height and draws them all, and leave a covered tab painted and in the tab order.
       * Here both keep their size and scroll position, and cost nothing.
       */
      div[aria-hidden='true'][style*='display: none'],
      div[style*='z-index: -1'] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

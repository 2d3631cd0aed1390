<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Emberproof</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html {
        height: 100%;
        overflow: clip;
        background: #10151d;
        color: #c7d0dc;
        color-scheme: dark;
        font-family: system-ui, sans-serif;
      }
      /* Layout containment keeps modals, which have a fixed position, inside the body. */
      body {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0 auto;
        background: #050a12;
        contain: layout;
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
        overflow: clip;
      }
      #root * {
        scrollbar-width: none;
      }
      #second-tab-message {
        padding: 96px 24px;
        line-height: 1.5;
      }
      #latest-code:not(:empty) {
        padding: 8px 12px;
        background: #253148;
        color: #f5f7fa;
        font-size: 14px;
        text-align: center;
      }
      #test-logins {
        position: absolute;
        top: 16px;
        left: calc(100% + 32px);
        width: 220px;
        font-size: 14px;
        line-height: 1.6;
      }
      @media (min-width: 500px) {
        body {
          width: 390px;
          outline: 1px solid #253148;
        }
      }
      @media (max-width: 920px) {
        #test-logins {
          display: none;
        }
      }

      /* A covered screen keeps its layout, as on a phone. Without a size, FlashList would mount every row. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="latest-code" role="status"></div>
    <section id="second-tab-message" hidden>
      <h2>Emberproof is open in another tab</h2>
      <p>
        The browser preview can use its database in one tab at a time. Close the other tab to continue here.
      </p>
      <p>To sign in as a second member, use another browser profile.</p>
    </section>
    <div id="root"></div>
    <aside id="test-logins" hidden>
      <h3>Test logins</h3>
      <pre id="test-login-list"></pre>
      <p>Any other address creates an empty account. The sign-in code appears above the app.</p>
    </aside>
  </body>
</html>

<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <meta name="color-scheme" content="dark" />
        <title>Tenfold</title>
        <style>
            /* Dark before any script has run, so that the page never flashes white. */
            html {
                background: #07090c;
                color: #edf0f4;
            }

            /* The app fills the window, and each screen does its own scrolling. */
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <noscript
            >Tenfold needs JavaScript. Switch it on, then reload this page.</noscript
        >
        <div id="root"></div>
    </body>
</html>

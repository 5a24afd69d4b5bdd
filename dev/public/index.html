<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>%WEB_TITLE%</title>
        <link rel="icon" href="data:," />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                background: #07090c;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>

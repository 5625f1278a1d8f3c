<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Lanai dev console</title>
        <link rel="icon" href="data:," />
        <style>
            body {
                max-width: 960px;
                margin: 0 auto;
                padding: 24px;
                background: #16161e;
                color: #fff;
                font:
                    15px/1.5 system-ui,
                    sans-serif;
            }
            article {
                margin-bottom: 8px;
                padding: 12px 16px;
                border-radius: 14px;
                background: #ffffff0d;
            }
            h3,
            p {
                margin: 0 0 6px;
            }
            p {
                color: #b8b8c4;
                white-space: pre-wrap;
            }
            button {
                margin: 4px 6px 4px 0;
                padding: 10px 14px;
                border: 0;
                border-radius: 10px;
                background: #ffffff1a;
                color: inherit;
                font: inherit;
                cursor: pointer;
            }
            button[aria-pressed='true'] {
                background: #8947ca;
            }
        </style>
        <script type="module" src="page.js"></script>
    </head>
    <body>
        <h1>Lanai dev console</h1>
        <h2>Test logins</h2>
        <section id="logins"></section>
        <h2>Store and push</h2>
        <section id="store"></section>
        <h2>Caught mail</h2>
        <section id="mail"></section>
        <h2>Simulated pool systems</h2>
        <section id="systems"></section>
    </body>
</html>

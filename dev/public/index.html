<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>Soonbox</title>
        <link rel="icon" href="/dist/icon.png" />
        <!-- With the worker module loaded here, pdf.js runs on the main thread and fetches nothing later. -->
        <script type="module" src="/dist/pdf.worker.min.mjs"></script>
        <script type="module" src="/dist/pdf.min.mjs"></script>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                background: #020617;
            }
            #root {
                display: flex;
            }
            /* A phone draws no focus ring around a text field and no permanent scroll bar. */
            input,
            textarea {
                outline: none;
                text-overflow: ellipsis;
            }
            [data-testid='device-screen'] * {
                scrollbar-width: none;
            }
            /*
             * Covered screens, as React Navigation marks them in a browser. As on a phone, they keep their layout
             * and take no focus. Without a layout, FlashList measures empty rows and mounts all of them.
             */
            [aria-hidden='true']:is([style*='display: none'], [style*='z-index: -1']) {
                display: flex !important;
                visibility: hidden;
            }
            ::selection {
                background: #9f6efa66;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>

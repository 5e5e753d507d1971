{# Django renders this without a context, so it cannot use the console's layout. #}<!DOCTYPE html>
<html lang="en">
  <head>
    <title>Something went wrong | Waybell</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
  </head>
  <body style="font: 16px/1.5 system-ui, sans-serif; margin: 25vh auto 0; max-width: 384px; padding: 0 20px">
    <h1 style="font-size: 24px">Something went wrong</h1>
    <p>Waybell could not finish this. Go back and try again. If it keeps happening, tell whoever runs your Waybell server.</p>
  </body>
</html>

{# Django renders this without a context, so it cannot use the console's layout. #}{% load static %}<!DOCTYPE html>
<html lang="en">
  <head>
    <title>Something went wrong | Waybell</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
  </head>
  <body style="font: 15px/1.5 system-ui, sans-serif; margin: 30vh auto 0; max-width: 384px; padding: 0 20px">
    <img src="{% static 'console/mark.svg' %}" alt="Waybell" width="44" height="44">
    <h1 style="font-size: 26px; letter-spacing: -0.02em; margin: 24px 0 8px">Something went wrong</h1>
    <p>Waybell could not finish this. Go back and try again. If it keeps happening, tell whoever runs your Waybell server.</p>
    <a href="{% url 'admin:index' %}" style="color: light-dark(#0761E0, #5AA7FF); font-weight: 500; text-decoration: none">Go to the console</a>
  </body>
</html>

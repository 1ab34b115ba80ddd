{# Stroked paths on a 24-unit grid. #}
{% set paths = {
  "headlights_on": "M13 6c-2 3-2 9 0 12 5 0 8-3 8-6s-3-6-8-6zM3 7.5h5M3 12h4M3 16.5h5",
  "window_open": "M1.5 18 8 7q1-1.5 3-1.5h8q1.5 0 1.7 1.5L22 18zM14.5 9v5.5M12 12.5l2.5 2.5 2.5-2.5",
  "door_open": "M4 11l7-7h9v16H4zM4 11h16M14 15h3",
  "bad_parking": "M8.5 20V4h5a4.5 4.5 0 0 1 0 9h-5",
  "flat_tyre": "M7 4c0 3-3 4-3 9q0 4 2 6h12q2-2 2-6c0-5-3-6-3-9M12 7v5M12 15.5v.1M8 19v2M12 19v2M16 19v2",
  "vehicle_damage": "M3 20v-8l3-7h12l3 7v8M3 17.5h18M3 12h5M17 12h4M13 5l-2 4 3 2-2 3",
  "alarm_sounding": "M5 17h14l-2-2v-4a5 5 0 0 0-10 0v4zM10.5 20.5h3M3 10q0-4 3-6M21 10q0-4-3-6",
  "emergency": "M4 20h16M7 20v-6a5 5 0 0 1 10 0v6M12 3v2M4.5 6 6 7.5M19.5 6 18 7.5M2 13h1.5M20.5 13H22",
  "check": "M5 12.5l5 5 9-10",
  "sent": "M21 3 3 10l7 4 4 7zM10 14 21 3",
  "seen": "M2 12c5-9 15-9 20 0-5 9-15 9-20 0zM12 9.5a2.5 2.5 0 1 0 .01 0",
  "clock": "M12 3a9 9 0 1 0 .01 0M12 7v5l3 2",
  "pause": "M12 3a9 9 0 1 0 .01 0M10 9v6M14 9v6",
  "revoked": "M12 3a9 9 0 1 0 .01 0M6 6l12 12",
  "unknown": "M12 3a9 9 0 1 0 .01 0M9.5 9.5a2.5 2.5 0 1 1 4 2L12 13M12 16.5v.1",
  "sticker": "M4 4h16v9l-7 7H4zM20 13h-7v7",
  "warning": "M12 3 2 20h20zM12 10v3.5M12 17v.1",
} %}
{% set colors = {
  "headlights_on": "#a36200",
  "window_open": "#1f6fb2",
  "door_open": "#6b4fb3",
  "bad_parking": "#1b7468",
  "flat_tyre": "#555e6b",
  "vehicle_damage": "#b5421a",
  "alarm_sounding": "#a8327a",
  "emergency": "#c62828",
  "check": "#1e6b45",
} %}

{% macro icon(name) -%}
<svg aria-hidden="true" viewBox="0 0 24 24"><path d="{{ paths[name] }}"/></svg>
{%- endmacro %}

{# The colour is an attribute because the Content-Security-Policy forbids style attributes. #}
{% macro disc(name) -%}
<svg aria-hidden="true" class="disc {{ name }}" viewBox="-7 -7 38 38" color="{{ colors.get(name, '#7a5848') }}"><path d="{{ paths[name] }}"/></svg>
{%- endmacro %}

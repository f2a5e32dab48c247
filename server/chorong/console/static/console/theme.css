/* Chorong's teal. These selectors outrank those of the admin's light and dark themes. */
html:root,
html[data-theme]:root {
  --primary: #0f766e;
  --secondary: #0f766e;
  --accent: #ffffff;
  --header-color: #e4f1ef;
  --breadcrumbs-bg: #115e59;
  --breadcrumbs-fg: #e4f1ef;
  --button-hover-bg: #134e4a;
  --default-button-bg: #115e59;
  --link-fg: light-dark(#0f766e, #5eead4);
  --link-selected-fg: var(--link-fg);
  color-scheme: light dark;
}

html[data-theme='light']:root {
  color-scheme: light;
}

html[data-theme='dark']:root {
  color-scheme: dark;
}

#result_list .field-phone,
#result_list .field-format_coordinator_links,
#result_list .field-format_time,
#id_specialties label {
  width: auto;
  white-space: nowrap;
}

#id_address {
  width: min(40em, 100%);
}

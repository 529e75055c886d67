// Removes what Node provides and Hermes does not, so that code which relies on it fails here too.

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

Reflect.deleteProperty(globalThis, 'crypto');

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(Intl, name);
}

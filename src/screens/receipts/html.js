const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return String(value ?? '').replace(/[&<>"']/g, symbol => ENTITIES[symbol]);
}

/** A template tag that escapes every value except the result of another `html` template. */
export function html(strings, ...values) {
  return new Markup(
    strings.map((text, index) => text + renderValue(values[index])).join(''),
  );
}

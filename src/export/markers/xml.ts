type Value = string | number;

export interface XmlElement {
  name: string;
  attributes: Record<string, Value>;
  content: Value | readonly XmlElement[];
}

export function element(
  name: string,
  content: XmlElement['content'] = [],
  attributes: XmlElement['attributes'] = {},
): XmlElement {
  return { name, content, attributes };
}

/** An element for each entry, holding its value. */
export function fields(entries: Record<string, XmlElement['content']>): XmlElement[] {
  return Object.entries(entries).map(([name, content]) => element(name, content));
}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  // In an attribute, these two would be read back as spaces.
  '\n': '&#10;',
  '\t': '&#9;',
};

const escaped = (value: Value): string => String(value).replace(/[&<>"\n\t]/g, (character) => ENTITIES[character]);

function written({ name, attributes, content }: XmlElement, indent: string): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${escaped(value)}"`);
  const opening = `${indent}<${name}${pairs.join('')}`;
  if (typeof content !== 'object') return `${opening}>${escaped(content)}</${name}>\n`;
  if (content.length === 0) return `${opening}/>\n`;
  return `${opening}>\n${content.map((child) => written(child, `${indent}  `)).join('')}${indent}</${name}>\n`;
}

/** Values must have been through `cleanText`, since XML has no way to write a control character. */
export function xmlDocument(root: XmlElement): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE ${root.name}>\n${written(root, '')}`;
}

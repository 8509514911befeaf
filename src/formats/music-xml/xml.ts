import XmlBuilder from 'fast-xml-builder';

import { INVALID_XML_CHARACTERS } from '@/src/engraving/svg';

type Attributes = Record<string, string | number>;

/** An element in fast-xml-builder's order-preserving form. */
export type XmlElement = Record<string, object | undefined>;

/** `false` and `undefined` stand for an element that is left out. */
export type OptionalElement = XmlElement | false | undefined;

const builder = new XmlBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  suppressEmptyNode: true,
  format: true,
});

export function createElement(
  name: string,
  content: string | number | readonly OptionalElement[] = [],
  attributes?: Attributes,
): XmlElement {
  const children =
    typeof content === 'object'
      ? content.filter(Boolean)
      : [{ '#text': String(content).replace(INVALID_XML_CHARACTERS, '') }];
  return { [name]: children, ':@': attributes };
}

/** Creates a wrapper element, unless every one of `children` is left out. */
export function createGroup(
  name: string,
  children: readonly OptionalElement[],
  attributes?: Attributes,
): OptionalElement {
  return children.some(Boolean) && createElement(name, children, attributes);
}

export function serializeElement(element: XmlElement): string {
  return builder.build([element]).trim();
}

import type { Pace } from '@/lib/base/pacing';
import { decodeEntities } from './markup';
import { checkDepth, damaged } from './reading';

export interface Element {
  /** Without its namespace prefix. */
  name: string;
  prefix: string;
  endTag: string;
  isEmpty: boolean;
}

export interface XmlVisitor {
  /** Returns true to be given the element's text when it closes. Elements inside it are then not visited. */
  open(element: Element, depth: number): boolean;
  close(element: Element, depth: number, text: string | null): void;
}

const START_TAG = /<([^\s<>/:"'=]+:)?([^\s<>/:"'=]+)(?:\s+[^\s<>/"'=]+\s*=\s*(?:"[^"]*"|'[^']*'))*\s*(\/?)>/y;
const SLASH = '/'.charCodeAt(0);
const BANG = '!'.charCodeAt(0);
const QUESTION = '?'.charCodeAt(0);
const CDATA = '<![CDATA[';
const CHARACTERS_A_CHECK = 32_768;
const MOST_KNOWN_TAGS = 1000;

function indexAfter(xml: string, ending: string, from: number): number {
  const index = xml.indexOf(ending, from);
  if (index < 0) throw damaged();
  return index + ending.length;
}

function indexAfterDeclaration(xml: string, from: number): number {
  if (xml.startsWith('<?', from)) return indexAfter(xml, '?>', from);
  if (xml.startsWith('<!--', from)) return indexAfter(xml, '-->', from);
  const end = indexAfter(xml, '>', from);
  // No map declares entities of its own. They are how a small file is made to fill the memory, or to read other files.
  if (xml.slice(from, end).includes('<!ENTITY')) throw damaged();
  return end;
}

/** Walks a document once and builds no tree. Tags must nest and close, so a file that was cut short is refused. */
export async function walkXml(xml: string, visitor: XmlVisitor, pace: Pace): Promise<void> {
  const open: Element[] = [];
  // A file repeats the same few start tags, so each is taken apart once.
  const knownTags = new Map<string, Element>();
  let text: string | null = null;
  let textDepth = 0;

  function close(element: Element) {
    if (text === null || open.length === textDepth) {
      visitor.close(element, open.length, text?.includes('\r') ? text.replace(/\r\n?/g, '\n') : text);
      text = null;
    }
    open.pop();
  }

  function readStartTag(from: number): number {
    let end = indexAfter(xml, '>', from);
    let element = knownTags.get(xml.slice(from, end));
    if (!element) {
      START_TAG.lastIndex = from;
      const parts = START_TAG.exec(xml);
      if (!parts) throw damaged();
      const [tag, prefix = '', name, slash] = parts;
      element = { name, prefix, endTag: `</${prefix}${name}>`, isEmpty: slash !== '' };
      if (knownTags.size < MOST_KNOWN_TAGS) knownTags.set(tag, element);
      end = from + tag.length;
    }
    checkDepth(open.push(element));
    if (text === null && visitor.open(element, open.length)) {
      text = '';
      textDepth = open.length;
    }
    if (element.isEmpty) close(element);
    return end;
  }

  function readEndTag(from: number): number {
    const end = indexAfter(xml, '>', from);
    const tag = xml.slice(from, end);
    const element: Element | undefined = open[open.length - 1];
    if (!element || (tag !== element.endTag && `${tag.slice(0, -1).trimEnd()}>` !== element.endTag)) throw damaged();
    close(element);
    return end;
  }

  function readOther(from: number): number {
    if (!xml.startsWith(CDATA, from)) return indexAfterDeclaration(xml, from);
    const end = indexAfter(xml, ']]>', from);
    if (text !== null) text += xml.slice(from + CDATA.length, end - 3);
    return end;
  }

  function readStretch(from: number): number {
    let at = from;
    while (at < from + CHARACTERS_A_CHECK) {
      const tagStart = xml.indexOf('<', at);
      if (tagStart < 0) return xml.length;
      if (text !== null) text += decodeEntities(xml.slice(at, tagStart));
      const kind = xml.charCodeAt(tagStart + 1);
      if (kind === SLASH) at = readEndTag(tagStart);
      else at = kind === BANG || kind === QUESTION ? readOther(tagStart) : readStartTag(tagStart);
    }
    return at;
  }

  for (let at = 0; at < xml.length; at = readStretch(at)) await pace(at / xml.length);
  if (open.length > 0 || knownTags.size === 0) throw damaged();
}

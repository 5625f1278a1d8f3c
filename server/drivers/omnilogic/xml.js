import { XMLParser } from 'fast-xml-parser';

// Parsing is synchronous, so these limits bound the time for which one controller can block the event loop.
// The largest recorded configuration has 85 kB, 3,000 tags and 8 levels.
export const MAX_DOCUMENT_BYTES = 512 * 1024;
const MAX_TOKEN_COUNT = 20_000;
const MAX_NESTING_DEPTH = 16;
// Matches at least once for each tag, attribute and entity reference.
const TOKEN_PATTERN = /[<=&]|\s[^\s<]/g;

const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    attributesGroupName: '@attributes',
    alwaysCreateTextNode: true,
    parseTagValue: false,
    // Passes callbacks a matcher, which spares the parser from building a path string for every node.
    jPath: false,
    maxNestedTags: MAX_NESTING_DEPTH,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Returns the root element. Throws when `xml` is truncated, exceeds a limit or has a root other than `rootName`. */
export function parseXml(xml, rootName) {
    if (xml.length > MAX_DOCUMENT_BYTES) {
        throw new Error(`XML length ${xml.length} exceeds ${MAX_DOCUMENT_BYTES}`);
    }
    if (xml.match(TOKEN_PATTERN)?.length > MAX_TOKEN_COUNT) {
        throw new Error(`XML has more than ${MAX_TOKEN_COUNT} tokens`);
    }
    if (xml.includes('<!D')) {
        throw new Error('XML has a DOCTYPE, which could declare entities');
    }
    const [root] = getChildren(parser.parse(xml), rootName);
    // The parser accepts a truncated document, in which missing equipment would read as off or removed.
    const isRootClosed = new RegExp(`</${rootName}>|<${rootName}[^<>]*/>`).test(xml);
    if (!root || !isRootClosed) {
        throw new Error(`XML has no complete <${rootName}> root element`);
    }
    return root;
}

export function getChildren(element, name) {
    return element[name] ?? [];
}

/** Returns every element reached from `element` by the child names in `path`. */
export function getDescendants(element, path) {
    return path.reduce((parents, name) => parents.flatMap((parent) => getChildren(parent, name)), [element]);
}

export function getAttributes(element) {
    return element['@attributes'] ?? {};
}

export function getText(element) {
    return element?.['#text'] ?? '';
}

export function getChildText(element, name) {
    return getText(getChildren(element, name)[0]);
}

/** Returns null unless `text` is a decimal integer. */
export function parseInteger(text) {
    return /^-?\d{1,10}$/.test(text) ? Number(text) : null;
}

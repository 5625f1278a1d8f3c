const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" ?>';
const XML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&apos;' };

function escapeText(value) {
    return String(value).replace(/[&<>"']/g, (character) => XML_ESCAPES[character]);
}

/** `children` are XML fragments. */
export function formatElement(name, attributes, children = []) {
    const attributeText = Object.entries(attributes)
        .map(([key, value]) => ` ${key}="${escapeText(value)}"`)
        .join('');
    return children.length === 0
        ? `<${name}${attributeText} />`
        : `<${name}${attributeText}>${children.join('\n')}</${name}>`;
}

/** Formats an element of the configuration, where each of `fields` is a child element that holds text. */
export function formatRecord(name, fields, children = []) {
    const fieldElements = Object.entries(fields).map(([key, value]) => formatElement(key, {}, [escapeText(value)]));
    return formatElement(name, {}, [...fieldElements, ...children]);
}

export function formatDocument(rootElement) {
    return `${XML_DECLARATION}\n${rootElement}\n`;
}

import {
  createElement,
  hasTag,
  isElement,
  isSignificant,
  type ContentElement,
  type ContentNode,
} from './ContentNode';

const WRAPPER_TAGS = ['div', 'span', 'tbody', 'tfoot', 'thead'];

function unwrapItems(nodes: ContentNode[], itemTags: string[]): ContentNode[] {
  return nodes.flatMap((node) => {
    if (!isElement(node) || !WRAPPER_TAGS.includes(node.tag)) return node;
    const children = unwrapItems(node.children, itemTags);
    const hasItem = children.some((child) => isElement(child) && itemTags.includes(child.tag));
    return hasItem || !children.some(isSignificant) ? children : node;
  });
}

/** Returns the children of `parent` that have one of `itemTags`. Other content gets the first tag. */
function collectItems(parent: ContentElement, itemTags: string[]): ContentElement[] {
  const items: ContentElement[] = [];
  let impliedItem: ContentElement | null = null;
  for (const node of unwrapItems(parent.children, itemTags)) {
    if (isElement(node) && itemTags.includes(node.tag)) {
      items.push(node);
      impliedItem = null;
    } else if (impliedItem) {
      impliedItem.children.push(node);
    } else if (isSignificant(node)) {
      impliedItem = createElement(itemTags[0], [node]);
      items.push(impliedItem);
    }
  }
  return items;
}

/** Returns the `li` elements of `list`. A list directly inside it joins the preceding item. */
export function listItems(list: ContentElement): ContentElement[] {
  const items: ContentElement[] = [];
  for (const element of collectItems(list, ['li', 'ol', 'ul'])) {
    const previousItem = items.at(-1);
    if (element.tag === 'li') items.push(element);
    else if (previousItem) previousItem.children.push(element);
    else items.push(createElement('li', [element]));
  }
  return items;
}

/** Returns the items of a `dl`, which must start with a term and end with a description. */
export function listDefinitionItems(list: ContentElement): ContentElement[] {
  const items = collectItems(list, ['dd', 'dt']);
  if (hasTag(items.at(0), 'dd')) items.unshift(createElement('dt'));
  if (hasTag(items.at(-1), 'dt')) items.push(createElement('dd'));
  return items;
}

/** The header is the leading rows that are in a `thead` or hold only `th` cells. */
export function listTableParts(table: ContentElement) {
  const items = collectItems(table, ['tr', 'caption']);
  const captions = items.filter((item) => item.tag === 'caption');
  const rows = items
    .filter((item) => item.tag === 'tr')
    .map((row) => ({ ...row, children: collectItems(row, ['td', 'th']) }));

  const head = table.children.filter(isElement).find((child) => child.tag === 'thead');
  let headerRowCount = head ? collectItems(head, ['tr']).length : 0;
  while (rows[headerRowCount]?.children.every((cell) => cell.tag === 'th')) headerRowCount++;

  return {
    caption: createElement(
      'caption',
      captions.flatMap((caption) => caption.children)
    ),
    headerRows: rows.slice(0, headerRowCount),
    bodyRows: rows.slice(headerRowCount),
  };
}

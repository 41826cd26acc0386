import {
  createElement,
  hasTag,
  HEADING_TAGS,
  isBlock,
  isElement,
  isSignificant,
  mapBlocksAndRuns,
  type ContentElement,
  type ContentNode,
} from './ContentNode';
import { flattenBlocks } from './flattenBlocks';
import { isMathTag, repairMath } from './repairMath';
import { listDefinitionItems, listItems, listTableParts } from './requiredChildren';

function repairChildren({ tag, children, attributes }: ContentElement): ContentElement {
  return createElement(tag, repairNesting(children), attributes);
}

function repairInlineChildren({ tag, children, attributes }: ContentElement): ContentElement {
  return createElement(tag, flattenBlocks(repairNesting(children)), attributes);
}

/** `th` and `dt` may not hold headings or sections. */
function repairItem(item: ContentElement): ContentElement {
  return item.tag === 'th' || item.tag === 'dt' ? repairInlineChildren(item) : repairChildren(item);
}

function repairTable(table: ContentElement): ContentElement {
  const { caption, headerRows, bodyRows } = listTableParts(table);
  const repairRow = (row: ContentElement) => ({
    ...row,
    children: row.children.filter(isElement).map(repairItem),
  });
  const parts = [
    repairInlineChildren(caption),
    createElement('thead', headerRows.map(repairRow)),
    createElement('tbody', bodyRows.map(repairRow)),
  ];
  return { ...table, children: parts.filter((part) => part.children.length > 0) };
}

/** A figure has one caption at most, which is its first or last child. */
function repairFigure(figure: ContentElement): ContentElement {
  const nodes = figure.children.filter(isSignificant);
  const caption = [nodes.at(-1), nodes.at(0)].find((node) => hasTag(node, 'figcaption'));
  const children = figure.children.map((child) =>
    isElement(child) && child === caption ? repairChildren(child) : repairNode(child)
  );
  return { ...figure, children };
}

/** A ruby is pairs of a base and its annotation. */
function repairRuby(ruby: ContentElement): ContentElement {
  const pairs: ContentNode[] = [];
  let base = createElement('span');
  for (const child of ruby.children) {
    if (isElement(child) && child.tag === 'rt') {
      pairs.push(createElement('ruby', [base, child].map(repairInlineChildren)));
      base = createElement('span');
    } else {
      base.children.push(child);
    }
  }
  return createElement('span', [...pairs, repairInlineChildren(base)], ruby.attributes);
}

/** Turns `<b><p>x</p></b>` into `<p><b>x</b></p>`. */
function wrapInlineRuns(wrapper: ContentElement, nodes: ContentNode[]): ContentNode[] {
  return mapBlocksAndRuns(
    nodes,
    (block) => ({ ...block, children: wrapInlineRuns(wrapper, block.children) }),
    (run) => ({ ...wrapper, children: run })
  );
}

function repairInlineElement(element: ContentElement): ContentElement {
  const repaired = repairChildren(element);
  if (!repaired.children.some(isBlock)) return repaired;
  return createElement('div', wrapInlineRuns(repaired, repaired.children));
}

function removeLinks(node: ContentNode): ContentNode {
  if (!isElement(node)) return node;
  const tag = node.tag === 'a' ? 'span' : node.tag;
  return createElement(tag, node.children.map(removeLinks), node.attributes);
}

function repairNode(node: ContentNode): ContentNode {
  if (!isElement(node)) return node;
  switch (node.tag) {
    case 'p': {
      const paragraph = repairChildren(node);
      return paragraph.children.some(isBlock) ? { ...paragraph, tag: 'div' } : paragraph;
    }
    case 'a':
      return repairInlineElement({ ...node, children: node.children.map(removeLinks) });
    case 'blockquote':
    case 'hr':
    case 'section':
      return repairChildren(node);
    case 'ol':
    case 'ul':
      return { ...node, children: listItems(node).map(repairItem) };
    case 'dl':
      return { ...node, children: listDefinitionItems(node).map(repairItem) };
    case 'table':
      return repairTable(node);
    case 'figure':
      return repairFigure(node);
    case 'ruby':
      return repairRuby(node);
    case 'math':
      return repairMath(node);
    case 'dfn':
      // `i` looks the same, and may be nested.
      return repairInlineElement({ ...node, tag: 'i' });
    case 'summary':
      return createElement('p', [repairInlineChildren({ ...node, tag: 'strong' })]);
  }
  if (node.tag === 'pre' || HEADING_TAGS.includes(node.tag)) return repairInlineChildren(node);
  // This covers `details`, which cannot be opened on paper, and items outside their parents.
  if (isBlock(node)) return repairChildren({ ...node, tag: 'div' });
  const isOutsideParent = node.tag === 'rt' || isMathTag(node.tag);
  return repairInlineElement(isOutsideParent ? { ...node, tag: 'span' } : node);
}

/** Returns `nodes` with the nesting that HTML's content models require. No text is lost. */
export function repairNesting(nodes: ContentNode[]): ContentNode[] {
  return nodes.map(repairNode);
}

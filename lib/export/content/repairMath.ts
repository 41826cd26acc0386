import {
  createElement,
  getRawText,
  hasTag,
  isElement,
  isSignificant,
  listElements,
  type ContentElement,
  type ContentNode,
} from './ContentNode';

const TOKEN_TAGS = ['mi', 'mn', 'mo', 'ms', 'mtext'];
const ROW_TAGS = ['menclose', 'mpadded', 'mphantom', 'mrow', 'msqrt', 'mstyle'];
const CHILD_COUNTS: Partial<Record<string, number>> = {
  mfrac: 2,
  mover: 2,
  mroot: 2,
  mspace: 0,
  msub: 2,
  msubsup: 3,
  msup: 2,
  munder: 2,
  munderover: 3,
};

export function isMathTag(tag: string): boolean {
  return (tag.startsWith('m') && tag !== 'mark') || tag === 'annotation' || tag === 'semantics';
}

function listOperands(element: ContentElement): ContentNode[] {
  return element.children.filter((node) => isSignificant(node) && !hasTag(node, 'annotation'));
}

/** Returns `node` as a `tag` element, wrapped in one if necessary, with its children repaired. */
function repairAs(tag: string, node: ContentNode, repairChild = repairOperand): ContentElement {
  const element = isElement(node) && node.tag === tag ? node : createElement(tag, [node]);
  return { ...element, children: listOperands(element).map((child) => repairChild(child)) };
}

const repairCell = (node: ContentNode) => repairAs('mtd', node);
const repairRow = (node: ContentNode) => repairAs('mtr', node, repairCell);
const isPrescriptMarker = (node: ContentNode) => hasTag(node, 'mprescripts');

/** Expects a base, then pairs of scripts on each side of at most one `mprescripts`. */
function hasPairedScripts(operands: ContentNode[]): boolean {
  const markerCount = operands.filter(isPrescriptMarker).length;
  if (markerCount === 0) return operands.length % 2 === 1;
  const markerIndex = operands.findIndex(isPrescriptMarker);
  return markerCount === 1 && markerIndex % 2 === 1 && operands.length % 2 === 0;
}

function repairScript(node: ContentNode): ContentElement {
  return isPrescriptMarker(node) ? createElement('mprescripts') : repairOperand(node);
}

function repairOperand(node: ContentNode): ContentElement {
  if (!isElement(node)) return createElement('mtext', [node]);
  const { tag } = node;
  if (TOKEN_TAGS.includes(tag)) return { ...node, children: [getRawText(node)] };
  if (tag === 'mtable') return repairAs(tag, node, repairRow);

  const operands = listOperands(node);
  if (tag === 'mmultiscripts' && hasPairedScripts(operands)) {
    return repairAs(tag, node, repairScript);
  }
  if (ROW_TAGS.includes(tag) || CHILD_COUNTS[tag] === operands.length) return repairAs(tag, node);
  return createElement('mrow', operands.map(repairOperand));
}

/** Returns valid presentation MathML. A TeX annotation becomes the `alttext`. */
export function repairMath(math: ContentElement): ContentElement {
  const annotation = listElements(math.children).find(
    (element) => element.attributes.encoding === 'application/x-tex'
  );
  const alttext = annotation ? getRawText(annotation) : math.attributes.alttext;
  return repairAs('math', { ...math, attributes: { ...math.attributes, alttext } });
}

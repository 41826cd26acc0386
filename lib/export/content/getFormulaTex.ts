import { getRawText, isElement, type ContentElement, type ContentNode } from './ContentNode';

function escapeTex(text: string): string {
  return text.replace(/[\\{}$%#&_]/g, (symbol) =>
    symbol === '\\' ? '\\backslash ' : `\\${symbol}`
  );
}

function groupOperand(tex: string): string {
  return tex.length === 1 ? tex : `{${tex}}`;
}

function convertToTex(node: ContentNode): string {
  if (!isElement(node)) return escapeTex(node);
  const operands = node.children.map(convertToTex);
  const [base, firstScript, secondScript] = operands.map(groupOperand);
  switch (node.tag) {
    case 'mtext':
      return `\\text{${escapeTex(getRawText(node))}}`;
    case 'mfrac':
      return `\\frac{${operands[0]}}{${operands[1]}}`;
    case 'msqrt':
      return `\\sqrt{${operands.join('')}}`;
    case 'mroot':
      return `\\sqrt[${operands[1]}]{${operands[0]}}`;
    case 'msub':
    case 'munder':
      return `${base}_${firstScript}`;
    case 'msup':
      return `${base}^${firstScript}`;
    case 'mover':
      return `\\overset{${operands[1]}}{${operands[0]}}`;
    case 'msubsup':
    case 'munderover':
      return `${base}_${firstScript}^${secondScript}`;
    case 'mtable':
      return `\\begin{matrix}${operands.join(' \\\\ ')}\\end{matrix}`;
    case 'mtr':
      return operands.join(' & ');
    case 'mphantom':
      return '';
    default:
      return operands.join('');
  }
}

/** Returns the TeX of `math` on one line: its stored source, or else a conversion of its MathML. */
export function getFormulaTex(math: ContentElement): string {
  const tex = math.attributes.alttext?.trim() || convertToTex(math);
  // On one line, a comment would extend over the rest of the formula.
  return tex
    .replace(/(^|[^\\])%.*/g, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}

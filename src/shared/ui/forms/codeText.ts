export const CODE_LENGTH = 6;

export type CodeKind = 'digits' | 'alphanumeric';

const patterns = {
  digits: {wholeCode: /\b\d{6}\b/g, otherCharacters: /\D/g},
  alphanumeric: {wholeCode: /\b[A-Z\d]{6}\b/g, otherCharacters: /[^A-Z\d]/g},
};

/** Reads a code from typed or pasted text, which may be a whole message. */
function parseCode(text: string, kind: CodeKind): string {
  const {wholeCode, otherCharacters} = patterns[kind];
  return (
    text.match(wholeCode)?.pop() ??
    text.toUpperCase().replace(otherCharacters, '').slice(0, CODE_LENGTH)
  );
}

interface CodeEdit {
  currentCode: string;
  /** The input's text after the edit. */
  text: string;
  kind: CodeKind;
  isCurrentCodeInvalid: boolean;
}

/** A pasted code replaces the current one, as does typing after an invalid code. */
export function applyCodeEdit({
  currentCode,
  text,
  kind,
  isCurrentCodeInvalid,
}: CodeEdit): string {
  const appendedCode = text.startsWith(currentCode)
    ? parseCode(text.slice(currentCode.length), kind)
    : '';
  const isRetyping =
    isCurrentCodeInvalid &&
    currentCode.length === CODE_LENGTH &&
    appendedCode !== '';
  return isRetyping || appendedCode.length === CODE_LENGTH
    ? appendedCode
    : parseCode(text, kind);
}

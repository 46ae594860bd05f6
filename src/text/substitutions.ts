export type Substitution = [pattern: RegExp, replacement: string];

/** Applies each substitution to the result of the one before it. */
export function applySubstitutions(text: string, substitutions: Substitution[]): string {
  return substitutions.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

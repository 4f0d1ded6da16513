import { DomainError, type ErrorDetails } from '../common/DomainError';

export interface Issue<Path extends string = string> extends ErrorDetails {
  /** The dotted path of the invalid input. */
  path: Path;
}

/** Runs parsers that throw DomainErrors, so that every invalid input is reported at once. */
export class IssueCollector<Path extends string = string> {
  readonly issues: Issue<Path>[] = [];

  /** Returns null, and records an issue at `path`, if `parse` throws a DomainError. */
  runParser<Value>(path: Path, parse: () => Value): Value | null {
    try {
      return parse();
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      this.issues.push({ path, code: error.code, params: error.params });
      return null;
    }
  }
}

/** Returns null if `parse` throws a DomainError. */
export function parseOrNull<Value>(parse: () => Value): Value | null {
  return new IssueCollector().runParser('', parse);
}

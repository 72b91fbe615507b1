import { getLanguage, translations } from '../../locales/i18n';
import { showToast } from '../../stores/overlays';
import { promptForSignIn } from '../account/access';

export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 when no response arrived. */
    readonly status: number,
    readonly code: string,
    /** The response body, for errors that carry more than a code. */
    readonly body?: unknown,
  ) {
    super(`API request failed with status ${status} and code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Reports whether the same request could succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

/** Returns the text for the error's code from the `errors` section of any feature's translations. */
export function getErrorMessage(error: unknown): string {
  const translation = translations[getLanguage()];
  const code = error instanceof ApiError ? error.code : 'unknown';
  const sections: Record<string, string>[] = Object.values(translation).map((feature) => feature.errors);
  return sections.find((section) => code in section)?.[code] ?? translation.common.errors.unknown;
}

/** Shows the error as a toast. A 401 opens sign-in instead. */
export function showError(error: unknown): void {
  if (hasErrorCode(error, 'unauthenticated')) promptForSignIn();
  else showToast({ message: getErrorMessage(error), tone: 'error' });
}

/** Treats a missing item as deleted, which it is when the response to an earlier attempt was lost. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

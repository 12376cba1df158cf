const OMITTED_FIELD_PATTERN =
  /(ed|Seen|Warrant)At$|^(token|signed.*|account|devices|warrants|artist|album|title|.*(track|disc)Number|durationMs)$/;

/** Returns JSON without empty values and the fields that rarely explain a failure. */
export function formatBody(value: unknown): string {
  const json = JSON.stringify(value ?? {}, (key, field: unknown) => {
    const isEmpty = field === null || (Array.isArray(field) && field.length === 0);
    const isOmitted = isEmpty || (key !== 'endedAt' && OMITTED_FIELD_PATTERN.test(key));
    return key !== '' && isOmitted ? undefined : field;
  });
  return json.replaceAll('"', '').replace(/(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, '');
}

export function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return `${error.stack}${error.cause ? `\nCause: ${formatError(error.cause)}` : ''}`;
}

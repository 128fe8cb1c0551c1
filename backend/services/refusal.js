import * as v from 'valibot';

export const MOST_PROBLEMS = 50;

/** A request that the relay turns down, with a message fit to show a user. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.body = {error: code, message, ...details};
  }
}

export const refuseProblems = (problems, details) => {
  if (problems.length > 0) {
    const others = problems.length > 1 ? ' There are further problems.' : '';
    throw new Refusal(422, 'invalid', problems[0].message + others, {
      problems: problems.slice(0, MOST_PROBLEMS),
      ...details,
    });
  }
};

const faultOf = ({input, expected}) => {
  if (expected === 'never') {
    return 'is not known to this relay';
  }
  return input === undefined
    ? 'is missing'
    : `is not valid (expected ${expected ?? 'another value'})`;
};

const describeIssue = issue => {
  const field = v.getDotPath(issue)?.slice(0, 100);
  return {field, message: `${field ?? 'The body'} ${faultOf(issue)}.`};
};

export const parseRequest = (schema, body, details) => {
  const {output, issues = []} = v.safeParse(schema, body, {abortEarly: true});
  refuseProblems(issues.map(describeIssue), details);
  return output;
};

const isGzip = ([first, second]) => first === 0x1f && second === 0x8b;

/** Strict UTF-8, since a guess at another encoding would garble names. */
export const parseJson = (bytes, subject) => {
  try {
    return JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch (error) {
    const cause = isGzip(bytes)
      ? 'it is compressed with gzip.'
      : error.message.replace(/\s+/g, ' ');
    const message = `${subject} is not JSON in UTF-8: ${cause}`;
    throw new Refusal(400, 'malformed', message);
  }
};

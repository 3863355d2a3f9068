import sql from 'sql-template-tag';
import { type Database, executeStatement, queryOptionalRow } from '../../infrastructure/database';

interface SignInCodeRow {
  authSubject: string;
  codeHmac: string;
  attemptsLeft: number;
  expiresAt: Date;
}

export async function upsertSignInCode(database: Database, code: SignInCodeRow): Promise<void> {
  await executeStatement(
    database,
    sql`
    INSERT INTO sign_in_codes (auth_subject, code_hmac, attempts_left, expires_at)
    VALUES (${code.authSubject}, ${code.codeHmac}, ${code.attemptsLeft}, ${code.expiresAt})
    ON CONFLICT (auth_subject) DO UPDATE
    SET code_hmac = excluded.code_hmac, attempts_left = excluded.attempts_left, expires_at = excluded.expires_at`,
  );
}

/** One statement compares and counts, so concurrent guesses share the limit. A correct code uses every attempt. */
export function consumeSignInAttempt(
  database: Database,
  authSubject: string,
  codeHmac: string,
  now: Date,
): Promise<{ isCorrect: boolean; attemptsLeft: number } | undefined> {
  return queryOptionalRow(
    database,
    sql`
    UPDATE sign_in_codes SET attempts_left = CASE WHEN code_hmac = ${codeHmac} THEN 0 ELSE attempts_left - 1 END
    WHERE auth_subject = ${authSubject} AND attempts_left > 0 AND expires_at > ${now}
    RETURNING code_hmac = ${codeHmac} AS is_correct, attempts_left`,
  );
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await executeStatement(database, sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
}

/** The right operand of IN for one parameter that holds a JSON array. A batch of any size stays one statement. */
export const JSON_ARRAY_PARAMETER = '(SELECT value FROM json_each(?))';

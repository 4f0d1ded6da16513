import type { z } from 'zod';

/** The name, input schema and output type of one callable function. */
export interface Contract<
  Schema extends z.ZodType = z.ZodType,
  Output = unknown,
> {
  name: string;
  input: Schema;
  /** Never set. It only carries the output type. */
  outputType?: Output;
}

export type ContractInput<C extends Contract> = z.input<C['input']>;
export type ContractOutput<C> =
  C extends Contract<z.ZodType, infer Output> ? Output : never;

/** Curried so that `Output` is explicit while `Schema` is inferred. */
export function defineContract<Output>() {
  return <Schema extends z.ZodType>(
    name: string,
    input: Schema,
  ): Contract<Schema, Output> => ({ name, input });
}

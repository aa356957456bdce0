import type { Contract } from '../../domain/variation';

export type ContractDefinition = Omit<Contract, 'index'>;

/** Assigns each definition its 1-based `index`, in array order. */
export function indexContracts(definitions: readonly ContractDefinition[]): Contract[] {
  return definitions.map((definition, arrayIndex) => ({ ...definition, index: arrayIndex + 1 }));
}

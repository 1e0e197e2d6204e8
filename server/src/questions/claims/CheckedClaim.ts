import type { EvidenceRecord } from '../retrieval/Evidence';

/** A claim with the records that it cites, of which there is at least one. */
export type CheckedClaim = { text: string; records: EvidenceRecord[] };

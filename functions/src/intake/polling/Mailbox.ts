/** What a server tells about a message without sending it. */
export interface MessageSummary {
  uid: number;
  sizeBytes: number;
  /** When the mailbox received it. Null if the server's date can't be read. */
  arrivedAt: number | null;
}

export interface FetchedMessage extends MessageSummary {
  /** Null if the server refuses to send this message. */
  source: Buffer | null;
}

/** A mailbox that is open read-only. Failures are DomainErrors. */
export interface Mailbox {
  uidValidity: string;
  uidNext: number;
  messageCount: number;
  /** In ascending order. */
  listUidsAfter(uid: number): Promise<number[]>;
  /** In ascending order, without the messages that have since been deleted. */
  listSummaries(uids: number[]): Promise<MessageSummary[]>;
  /** Fetches at most `maxBytes` of each message, and leaves out those that have since been deleted. */
  fetchMessages(
    summaries: MessageSummary[],
    maxBytes?: number,
  ): Promise<FetchedMessage[]>;
  close(): Promise<void>;
}

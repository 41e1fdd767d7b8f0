export type SmsMessage = { phoneE164: string; text: string };

export type SmsGateway = {
  /** Rejects when the gateway does not accept the message. */
  send(message: SmsMessage): Promise<void>;
};

export type DeviceMessage = {
  pushToken: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  link: string;
};

export type PushGateway = {
  /** Rejects when the gateway does not accept the messages. */
  send(messages: DeviceMessage[]): Promise<{ invalidTokens: string[] }>;
};

export interface ConsentRequest {
  phoneNumber: string;
  companyId: string;
  companyName: string;
}

/** Outbound calls to the operator's telematics gateway. Each rejects unless the gateway accepted it. */
export interface Gateway {
  requestConsent(request: ConsentRequest): Promise<void>;
  requestPosition(request: { phoneNumber: string }): Promise<void>;
}

openapi: 3.0.3
info:
  title: Zameel API
  version: 1.0.0
  description: |
    `x-access` names who may call an operation: `guest` (anyone), `account` (signed in, suspended or not),
    `student` (signed in and not suspended) or `moderator`.
    `x-rate-limit` is the number of requests per minute for one account; writes default to 60.
    Strings in a JSON body are trimmed before validation, and unknown properties are ignored.
    An empty query parameter equals an absent one, unless its description says otherwise.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report readiness, which requires PostgreSQL.
      x-access: guest
      responses:
        '200':
          description: The server is ready.
  /config:
    get:
      operationId: getServerConfig
      summary: Name the optional features that this server has.
      x-access: guest
      responses:
        '200':
          description: The public configuration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerConfig' }
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      description: A response carries a renewed token in `X-Session-Token` once the current one is a day old.
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Page:
      name: page
      in: query
      description: The `nextPage` value of the previous response.
      allowEmptyValue: true
      schema: { type: string, maxLength: 1000 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key returns the row that the first request created.
      schema: { type: string, minLength: 1, maxLength: 200 }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Id:
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
    ServerConfig:
      type: object
      required: [hasGoogleSignIn, hasAssistant, operatorContact]
      properties:
        hasGoogleSignIn: { type: boolean }
        hasAssistant: { type: boolean }
        operatorContact: { type: string }
    EntryType: { type: string, enum: [university, professor, course] }
    EntryStatus: { type: string, enum: [pending, approved, rejected, merged] }
    ReportTargetType: { type: string, enum: [review, post, comment, listing, message, user, assistant_turn] }
    UserSummary:
      type: object
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
    UniversitySummary:
      type: object
      required: [id, name, nameAr, countryCode, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        nameAr: { type: string, description: Empty when unknown. }
        countryCode: { type: string }
        status: { $ref: '#/components/schemas/EntryStatus' }
    SocketError:
      description: Data of the server's `error` event, sent when a client event fails.
      type: object
      required: [code, message, status]
      properties:
        code: { type: string }
        message: { type: string }
        status: { type: integer, description: The HTTP status of the same failure. }
        clientMessageId: { type: string, description: Copied from the event that failed. }

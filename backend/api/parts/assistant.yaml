paths:
  /assistant:
    post:
      operationId: askAssistant
      summary: Ask a question, and store it with its reply.
      description: |
        A question that fails is neither stored nor counted. The error codes are `consent_required` (403),
        `question_pending` (409; the same `Idempotency-Key` is still being answered), `daily_limit` (429),
        `assistant_failed` (503; the model failed or took over 30 s) and `assistant_unavailable` (503; no model is configured).
      x-access: student
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssistantQuestion' }
      responses:
        '201':
          description: The assistant's turn.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantTurn' }
  /assistant/turns:
    get:
      operationId: listAssistantTurns
      summary: List the conversation, newest turn first.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of turns.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantTurnPage' }
    delete:
      operationId: clearAssistantTurns
      summary: Delete the conversation. Today's count stays.
      x-access: student
      responses:
        '204':
          description: The conversation was deleted.
  /assistant/quota:
    get:
      operationId: getAssistantQuota
      summary: Get the number of questions left today.
      x-access: account
      responses:
        '200':
          description: Today's quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantQuota' }
components:
  schemas:
    AssistantRole: { type: string, enum: [user, assistant] }
    AssistantQuestion:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
    AssistantTurn:
      type: object
      required: [id, role, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/AssistantRole' }
        text: { type: string, description: Markdown in the assistant's turns; plain text in the user's. }
        createdAt: { type: string, format: date-time }
    AssistantTurnPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssistantTurn' } }
        nextPage: { type: string, nullable: true }
    AssistantQuota:
      type: object
      required: [dailyLimit, remainingCount, resetsAt]
      properties:
        dailyLimit: { type: integer }
        remainingCount: { type: integer }
        resetsAt: { type: string, format: date-time, description: Midnight in the account's time zone. }

paths:
  /reports:
    post:
      operationId: createReport
      summary: Report an item that the viewer can see.
      description: |
        Open reports from three accounts hide a review, post, comment or listing until a moderator decides.
        A second report of an unedited item is 409 `already_reported`; one's own item is 400 `own_item`.
      x-access: student
      x-rate-limit: 20
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '201':
          description: The report was stored.
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: List the users whom the viewer blocked, newest first.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedUserPage' }
  /blocks/{id}:
    put:
      operationId: blockUser
      summary: Hide a user's posts, comments and listings from the viewer, and stop messages both ways.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The user is blocked.
    delete:
      operationId: unblockUser
      summary: Remove a block.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The user is not blocked.
components:
  schemas:
    ReportReason: { type: string, enum: [spam, abuse, false_info, other] }
    ReportRequest:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, maxLength: 500 }
    BlockedUser:
      type: object
      required: [id, displayName, blockedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        blockedAt: { type: string, format: date-time }
    BlockedUserPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        nextPage: { type: string, nullable: true }

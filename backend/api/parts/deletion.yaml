paths:
  /deletion-requests:
    post:
      operationId: requestDeletion
      summary: Schedule the deletion of the account in 14 days. A repeated request keeps the first date.
      x-access: account
      responses:
        '201':
          description: The account, with `deletionDueAt`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
    delete:
      operationId: cancelDeletion
      summary: Cancel the pending deletion request, if there is one. A new sign-in also cancels it.
      x-access: account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /me/export:
    get:
      operationId: exportMyData
      summary: Get everything that the account owns as one document.
      x-access: account
      x-rate-limit: 5
      responses:
        '200':
          description: The account's data.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
  /me/counts:
    get:
      operationId: getMyCounts
      summary: Count the account's reviews, listings, posts and saved entries, hidden ones included.
      x-access: account
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContentCounts' }
components:
  schemas:
    ContentCounts:
      type: object
      required: [reviewCount, listingCount, postCount, savedCount]
      properties:
        reviewCount: { type: integer }
        listingCount: { type: integer }
        postCount: { type: integer }
        savedCount: { type: integer }
    DataExport:
      type: object
      required: [formatVersion, exportedAt, account, records]
      properties:
        formatVersion: { type: integer }
        exportedAt: { type: string, format: date-time }
        account: { $ref: '#/components/schemas/User' }
        records:
          description: The stored rows by kind, such as `reviews`, `posts` and `messages`. Images are given by URL.
          type: object
          additionalProperties:
            type: array
            items: { type: object, additionalProperties: true }

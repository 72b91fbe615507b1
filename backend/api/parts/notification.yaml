paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the account's notifications of the last 90 days, newest first.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count the unread notifications, up to 100.
      x-access: account
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadNotificationCount' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the notifications that match every given filter as read; with no filter, all of them.
      x-access: account
      x-rate-limit: 240
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationFilter' }
      responses:
        '204':
          description: The notifications are read.
  /me/device-token:
    put:
      operationId: setDeviceToken
      summary: Save the device's push token on the account, and remove it from any other account.
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceToken' }
      responses:
        '204':
          description: The token was saved.
components:
  schemas:
    NotificationKind:
      type: string
      enum:
        - message
        - comment
        - rating_invitation
        - entry_approved
        - entry_rejected
        - entry_merged
        - content_hidden
        - content_restored
        - account_suspended
        - account_restored
    NotificationSubjectType:
      description: The type of the row that a notification is about.
      type: string
      enum: [message, comment, post, listing, review, university, professor, course, user]
    NotificationTargetType:
      description: The type of the item that a tap opens.
      type: string
      enum: [chat, post, listing, university, professor, course, user]
    Notification:
      description: Also the data of the server's `notification:new` event. A chat has one, for its latest message.
      type: object
      required: [id, kind, subjectType, targetType, targetId, excerpt, isRead, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        subjectType: { $ref: '#/components/schemas/NotificationSubjectType' }
        targetType: { $ref: '#/components/schemas/NotificationTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        actor: { $ref: '#/components/schemas/UserSummary' }
        excerpt: { type: string, description: "The subject's text or name, cut to 140 characters with an ellipsis. Empty for a review." }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextPage: { type: string, nullable: true }
    UnreadNotificationCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    NotificationFilter:
      description: Also the data of the server's `notification:read` event.
      type: object
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetId: { $ref: '#/components/schemas/Id' }
    PushAlert:
      description: Data of the server's `push:alert` event, which is not sent to an account that turned notifications off.
      type: object
      required: [title, body]
      properties:
        title: { type: string }
        body: { type: string }
    DevicePlatform: { type: string, enum: [ios, android] }
    DeviceToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 4096 }
        platform: { $ref: '#/components/schemas/DevicePlatform' }

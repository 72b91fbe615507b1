paths:
  /chats:
    get:
      operationId: listChats
      summary: List the viewer's chats, latest message first. A seller sees a chat once it has a message.
      x-access: account
      parameters:
        - { name: listingId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of chats.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatPage' }
    post:
      operationId: startChat
      summary: Start the viewer's chat about a listing, or return the one that exists.
      x-access: student
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatInput' }
      responses:
        '201':
          description: The chat.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
  /chats/{id}:
    get:
      operationId: getChat
      summary: Get one of the viewer's chats.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The chat.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
  /chats/{id}/messages:
    get:
      operationId: listMessages
      summary: List messages newest first or, with `after`, the later ones oldest first.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: after
          in: query
          description: The ID of a message of this chat. An empty value starts at the first message.
          allowEmptyValue: true
          schema: { type: string, pattern: '^([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})?$' }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
  /chats/{id}/read:
    put:
      operationId: markChatRead
      summary: Mark the messages up to a sequence as read. The position never moves back.
      x-access: account
      x-rate-limit: 300
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatReadInput' }
      responses:
        '204':
          description: The position was stored.
  /chats/{id}/rating:
    post:
      operationId: rateSeller
      summary: Rate the seller, once, as the buyer whom the book was sold to.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SellerRatingInput' }
      responses:
        '200':
          description: The chat, with the seller's new rating.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
  /me/unread-messages:
    get:
      operationId: countUnreadMessages
      summary: Count the unread messages in all of the viewer's chats.
      x-access: account
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadMessages' }
components:
  schemas:
    MessageStatus: { type: string, enum: [visible, hidden] }
    ChatInput:
      type: object
      required: [listingId]
      properties:
        listingId: { $ref: '#/components/schemas/Id' }
    ChatReadInput:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer, minimum: 1, maximum: 2147483647 }
    SellerRatingInput:
      type: object
      required: [rating]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
    UnreadMessages:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    ChatListing:
      type: object
      required: [id, title, condition, price, currency, photoUrls, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        condition: { $ref: '#/components/schemas/ListingCondition' }
        price: { $ref: '#/components/schemas/Price' }
        currency: { type: string }
        photoUrls: { type: array, items: { type: string } }
        status: { $ref: '#/components/schemas/ListingStatus' }
    Chat:
      type: object
      description: |
        A chat as one member sees it. `listing` is absent once the listing is deleted or hidden, `peer` (the other
        member) once that account is deleted, and `lastMessage` until the first message.
      required:
        - id
        - listingId
        - buyerId
        - sellerId
        - lastMessageAt
        - unreadCount
        - readSequence
        - peerReadSequence
        - isPeerBlocked
        - canSend
        - hasSale
        - saleRating
      properties:
        id: { $ref: '#/components/schemas/Id' }
        listingId: { type: string, nullable: true }
        buyerId: { type: string, nullable: true }
        sellerId: { type: string, nullable: true }
        listing: { $ref: '#/components/schemas/ChatListing' }
        peer: { $ref: '#/components/schemas/Seller' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt: { type: string, format: date-time }
        unreadCount: { type: integer }
        readSequence: { type: integer, description: The viewer has read the messages up to this sequence. }
        peerReadSequence: { type: integer }
        isPeerBlocked: { type: boolean, description: The viewer blocked the other member. }
        canSend: { type: boolean, description: False after a block in either direction or the deletion of the other member. }
        hasSale: { type: boolean, description: The book was sold to this chat's buyer. }
        saleRating: { type: integer, nullable: true, description: The rating that the viewer gave as the buyer. }
    ChatPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Chat' } }
        nextPage: { type: string, nullable: true }
    Message:
      type: object
      description: Also the data of the server's `message:new` event, which every socket of both members receives.
      required: [id, chatId, sequence, senderId, clientMessageId, text, status, sentAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        chatId: { $ref: '#/components/schemas/Id' }
        sequence:
          type: integer
          description: The position in the chat, from 1 and without gaps. It defines the order; events can arrive in another.
        senderId: { type: string, nullable: true, description: Null once the sender's account is deleted. }
        clientMessageId: { type: string, nullable: true }
        text: { type: string, description: A hidden message has text for its sender only. }
        status: { $ref: '#/components/schemas/MessageStatus' }
        sentAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextPage: { type: string, nullable: true }
    ChatJoinEvent:
      description: Data of the client's `chat:join` event. The server answers a member with `chat:joined`.
      type: object
      required: [chatId]
      properties:
        chatId: { $ref: '#/components/schemas/Id' }
    ChatJoinedEvent:
      description: Data of the server's `chat:joined` event. A client that lacks `lastSequence` fetches with `after`.
      type: object
      required: [chatId, lastSequence]
      properties:
        chatId: { $ref: '#/components/schemas/Id' }
        lastSequence: { type: integer }
    ChatSendEvent:
      description: Data of the client's `chat:send` event, limited to 120 per minute.
      type: object
      required: [chatId, text]
      properties:
        chatId: { $ref: '#/components/schemas/Id' }
        text: { type: string, minLength: 1, maxLength: 1000 }
        clientMessageId:
          type: string
          minLength: 1
          maxLength: 100
          description: A resend with the same value stores nothing, and repeats `message:new` on the sending socket only.
    ChatReadEvent:
      description: Data of the server's `chat:read` event, sent to both members when one of them reads.
      type: object
      required: [chatId, readerId, sequence]
      properties:
        chatId: { $ref: '#/components/schemas/Id' }
        readerId: { $ref: '#/components/schemas/Id' }
        sequence: { type: integer }

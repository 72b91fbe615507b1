paths:
  /posts:
    get:
      operationId: listPosts
      summary: List visible posts, newest first, without those of blocked users.
      x-access: guest
      parameters:
        - { name: universityId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
    post:
      operationId: createPost
      summary: Publish an update, a resource or a poll at the author's university.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostRequest' }
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
  /me/posts:
    get:
      operationId: listMyPosts
      summary: List the account's own posts, hidden ones included, newest first.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
  /posts/{id}:
    get:
      operationId: getPost
      summary: Get a post. Only its author and moderators get a hidden one.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
    delete:
      operationId: deletePost
      summary: Delete one's own post with its comments, likes, votes and images.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The post was deleted.
  /posts/{id}/like:
    put:
      operationId: likePost
      summary: Like a post. Repeating the request changes nothing.
      x-access: student
      x-rate-limit: 120
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
    delete:
      operationId: unlikePost
      summary: Remove one's like. Repeating the request changes nothing.
      x-access: student
      x-rate-limit: 120
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
  /posts/{id}/vote:
    post:
      operationId: voteInPoll
      summary: Cast or change one's vote. A closed poll answers 409 `poll_closed`.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoteRequest' }
      responses:
        '200':
          description: The post, with its vote counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
  /posts/{id}/comments:
    get:
      operationId: listComments
      summary: List a post's comments, oldest first. Only its author gets a hidden one.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of comments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
    post:
      operationId: createComment
      summary: Comment on a post and notify its author.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentRequest' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
  /comments/{id}:
    delete:
      operationId: deleteComment
      summary: Delete one's own comment.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The comment was deleted.
components:
  schemas:
    PostType: { type: string, enum: [update, resource, poll] }
    PostStatus: { type: string, enum: [visible, hidden], description: The status of a post or a comment. }
    PostRequest:
      type: object
      description: A post has a link or images, not both. A poll needs `pollOptions` and one of its two close fields.
      required: [type, text]
      properties:
        type: { $ref: '#/components/schemas/PostType' }
        text: { type: string, minLength: 1, maxLength: 2000 }
        link: { type: string, maxLength: 2000, nullable: true, description: An http or https URL. }
        imageUrls:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/UploadUrl' }
        pollOptions:
          type: array
          minItems: 2
          maxItems: 6
          items: { type: string, minLength: 1, maxLength: 80 }
        pollClosesAt: { type: string, format: date-time, maxLength: 40, description: From 1 hour to 14 days ahead. }
        pollDurationHours:
          type: integer
          minimum: 1
          maximum: 336
          description: Sets the close time from the server's clock, in place of `pollClosesAt`.
    Post:
      type: object
      required:
        - id
        - authorId
        - authorName
        - universityId
        - type
        - text
        - link
        - imageUrls
        - likeCount
        - commentCount
        - isLiked
        - status
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        authorName: { type: string }
        universityId: { $ref: '#/components/schemas/Id' }
        university: { $ref: '#/components/schemas/PostUniversity' }
        type: { $ref: '#/components/schemas/PostType' }
        text: { type: string }
        link: { type: string, nullable: true }
        imageUrls: { type: array, items: { $ref: '#/components/schemas/UploadUrl' } }
        pollOptions: { type: array, items: { $ref: '#/components/schemas/PollOption' } }
        pollClosesAt: { type: string, format: date-time }
        isPollClosed: { type: boolean }
        pollRevision: { type: integer, description: Grows with each change of the counts. Present with the counts. }
        votedOptionIndex: { type: integer, description: Present after the viewer has voted. }
        likeCount: { type: integer }
        commentCount: { type: integer, description: The number of visible comments. }
        isLiked: { type: boolean }
        status: { $ref: '#/components/schemas/PostStatus' }
        createdAt: { type: string, format: date-time }
    PostUniversity:
      type: object
      description: Present once the university is approved.
      required: [name, nameAr]
      properties:
        name: { type: string }
        nameAr: { type: string, description: Empty when unknown. }
    PollOption:
      type: object
      required: [text, votes]
      properties:
        text: { type: string }
        votes: { type: integer, nullable: true, description: Null until the viewer has voted or the poll has closed. }
    PostPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextPage: { type: string, nullable: true }
    VoteRequest:
      type: object
      required: [optionIndex]
      properties:
        optionIndex: { type: integer, minimum: 0, maximum: 5 }
    PollUpdate:
      description: |
        Data of the server's `poll:update` event. It goes to a poll's voters after a vote, and to
        everyone when the poll closes. Ignore one whose `pollRevision` is lower than the one you have.
      type: object
      required: [postId, pollOptions, pollRevision, isPollClosed]
      properties:
        postId: { $ref: '#/components/schemas/Id' }
        pollOptions: { type: array, items: { $ref: '#/components/schemas/PollOption' } }
        pollRevision: { type: integer }
        isPollClosed: { type: boolean }
    CommentRequest:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 500 }
    Comment:
      type: object
      required: [id, postId, authorId, authorName, text, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        postId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        authorName: { type: string }
        text: { type: string }
        status: { $ref: '#/components/schemas/PostStatus' }
        createdAt: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextPage: { type: string, nullable: true }

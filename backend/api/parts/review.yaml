paths:
  /reviews:
    get:
      operationId: listReviews
      summary: List the visible reviews of a university, professor or course.
      x-access: guest
      parameters:
        - { name: targetType, in: query, required: true, schema: { $ref: '#/components/schemas/EntryType' } }
        - { name: targetId, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/ReviewSort' } }
        - { name: courseId, in: query, description: Only reviews of a professor in this course., schema: { $ref: '#/components/schemas/Id' } }
        - { name: isVerified, in: query, description: True keeps only reviews by verified students., schema: { type: boolean } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewPage' }
    post:
      operationId: createReview
      summary: Review an approved entry, or a pending one that the author suggested.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewCreation' }
      responses:
        '201':
          description: The new review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        '409':
          description: The author has already reviewed this target.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewConflict' }
  /reviews/{id}:
    patch:
      operationId: updateReview
      summary: Edit one's own review. A hidden review stays hidden.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewUpdate' }
      responses:
        '200':
          description: The edited review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
    delete:
      operationId: deleteReview
      summary: Delete one's own review. Its hidden status and open reports pass to the author's next review of the target.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The deleted review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
  /reviews/{id}/helpful-vote:
    put:
      operationId: addHelpfulVote
      summary: Mark another student's review as helpful. Voters are never disclosed.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The state after the vote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HelpfulVote' }
    delete:
      operationId: removeHelpfulVote
      summary: Withdraw a helpful vote.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The state after the withdrawal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HelpfulVote' }
  /me/reviews:
    get:
      operationId: listMyReviews
      summary: List one's own reviews, newest first, hidden ones included.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyReviewPage' }
components:
  schemas:
    ReviewSort: { type: string, enum: [newest, helpful, highest, lowest], description: The default is newest. }
    ReviewStatus: { type: string, enum: [visible, hidden] }
    ReviewTag:
      type: string
      enum:
        - clear_lectures
        - fair_exams
        - caring
        - helpful_feedback
        - easy_to_reach
        - inspiring
        - heavy_homework
        - strict_attendance
        - tough_grader
        - frequent_quizzes
        - group_projects
        - reads_slides
    ReviewScores:
      description: >-
        A professor has `quality` and `difficulty`; a course has `rating`, `difficulty` and `workload`;
        a university has `facilities`, `programs` and `studentLife`.
      type: object
      maxProperties: 3
      additionalProperties: { type: integer, minimum: 1, maximum: 5 }
      example: { quality: 5, difficulty: 3 }
    ReviewTerm: { type: string, maxLength: 11, pattern: '^20[0-9]{2}-(winter|spring|summer|fall)$', example: 2026-fall }
    ReviewCreation:
      description: Only a professor review has the fields after `text`; it requires `courseId`, `term` and `wouldTakeAgain`.
      type: object
      required: [targetType, targetId, scores, text]
      properties:
        targetType: { $ref: '#/components/schemas/EntryType' }
        targetId: { $ref: '#/components/schemas/Id' }
        scores: { $ref: '#/components/schemas/ReviewScores' }
        text: { type: string, minLength: 30, maxLength: 1500 }
        courseId: { $ref: '#/components/schemas/Id' }
        term: { $ref: '#/components/schemas/ReviewTerm' }
        wouldTakeAgain: { type: boolean }
        grade: { type: string, nullable: true, maxLength: 2, pattern: '^([A-D][+-]?|F)$', example: B+ }
        tags: { type: array, maxItems: 3, uniqueItems: true, items: { $ref: '#/components/schemas/ReviewTag' } }
    ReviewUpdate:
      description: An absent field or score keeps its value.
      type: object
      properties:
        scores: { $ref: '#/components/schemas/ReviewScores' }
        text: { type: string, minLength: 30, maxLength: 1500 }
        courseId: { $ref: '#/components/schemas/Id' }
        term: { $ref: '#/components/schemas/ReviewTerm' }
        wouldTakeAgain: { type: boolean }
        grade:
          description: Null removes the grade.
          type: string
          nullable: true
          maxLength: 2
          pattern: '^([A-D][+-]?|F)$'
          example: B+
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
        tags: { type: array, maxItems: 3, uniqueItems: true, items: { $ref: '#/components/schemas/ReviewTag' } }
    ReviewCourse:
      type: object
      required: [id, code, title, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        title: { type: string }
        status: { $ref: '#/components/schemas/EntryStatus' }
    Review:
      description: >-
        A review never names its author. `grade`, `createdAt`, `updatedAt` and a course that is not
        approved are sent to the author only.
      type: object
      required: [id, targetType, targetId, scores, score, text, tags, isVerified, helpfulCount, isHelpful, isMine, status, month]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/EntryType' }
        targetId: { $ref: '#/components/schemas/Id' }
        # The server passes the stored JSON through.
        scores: { allOf: [{ $ref: '#/components/schemas/ReviewScores' }], x-go-type: json.RawMessage }
        score: { type: number, format: double, description: 'The quality, the rating, or the mean of the three university scores.' }
        text: { type: string }
        courseId: { $ref: '#/components/schemas/Id' }
        course: { $ref: '#/components/schemas/ReviewCourse' }
        term: { $ref: '#/components/schemas/ReviewTerm' }
        wouldTakeAgain: { type: boolean }
        tags: { type: array, items: { $ref: '#/components/schemas/ReviewTag' } }
        isVerified: { type: boolean, description: The author wrote it as a verified student of the target's university. }
        helpfulCount: { type: integer }
        isHelpful: { type: boolean, description: The viewer marked it as helpful. }
        isMine: { type: boolean }
        status: { $ref: '#/components/schemas/ReviewStatus' }
        month: { type: string, description: The month of creation in UTC., example: 2026-11 }
        grade: { type: string }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ReviewConflict:
      type: object
      required: [code, message, review]
      properties:
        code: { type: string }
        message: { type: string }
        review: { $ref: '#/components/schemas/Review' }
    ReviewPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextPage: { type: string, nullable: true }
    MyReview:
      type: object
      required: [review, target]
      properties:
        review: { $ref: '#/components/schemas/Review' }
        target: { $ref: '#/components/schemas/EntrySummary' }
    MyReviewPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MyReview' } }
        nextPage: { type: string, nullable: true }
    HelpfulVote:
      type: object
      required: [isHelpful, helpfulCount]
      properties:
        isHelpful: { type: boolean }
        helpfulCount: { type: integer }

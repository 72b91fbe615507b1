paths:
  /moderation/queue:
    get:
      operationId: listModerationQueue
      summary: List reported items, pending entries and open corrections, oldest first.
      x-access: moderator
      parameters:
        - name: section
          in: query
          description: All sections when absent.
          schema: { $ref: '#/components/schemas/QueueSection' }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of the queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueuePage' }
  /moderation/actions:
    post:
      operationId: applyModerationAction
      summary: Decide on an item, resolve its reports and log the decision.
      description: |
        | Target | Actions |
        | --- | --- |
        | review, post, comment, listing, message | hide, restore, dismiss, suspend, reinstate |
        | user | dismiss, suspend, reinstate |
        | assistant_turn | dismiss |
        | university | approve, reject, reopen, correct |
        | professor, course | approve, reject, reopen, correct, merge |
        | correction | approve, reject, reopen |

        `suspend` and `reinstate` apply to the item's author. A suspension for a review is separate from every
        other suspension of its author, and only `reinstate` on that review ends it.
      x-access: moderator
      x-rate-limit: 300
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationActionRequest' }
      responses:
        '204':
          description: The action was applied, or was already in effect.
  /moderation/decisions:
    get:
      operationId: listDecisions
      summary: List the decision log, newest first.
      x-access: moderator
      parameters:
        - name: onlySuspensions
          in: query
          description: List only the suspensions that are in effect.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of the log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DecisionPage' }
  /moderation/decisions/{id}/reversal:
    post:
      operationId: reverseDecision
      summary: Apply and log the decision's `reversal` action. A superseded decision or a merge is 409 `not_reversible`.
      x-access: moderator
      x-rate-limit: 300
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The decision was reversed.
components:
  schemas:
    QueueSection: { type: string, enum: [reports, entries, corrections] }
    ModerationTargetType:
      type: string
      enum: [review, post, comment, listing, message, user, assistant_turn, university, professor, course, correction]
    ModerationAction:
      type: string
      enum: [hide, restore, dismiss, suspend, reinstate, approve, reject, reopen, correct, merge]
    ModerationActionRequest:
      description: '`merge` requires `mergeIntoId` and `correct` requires `changes`. `approve` applies `changes` first.'
      type: object
      required: [action, targetType, targetId]
      properties:
        action: { $ref: '#/components/schemas/ModerationAction' }
        targetType: { $ref: '#/components/schemas/ModerationTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        mergeIntoId: { $ref: '#/components/schemas/Id' }
        changes: { $ref: '#/components/schemas/EntryChanges' }
    ContentPreview:
      description: A reportable item. A review and an assistant reply have no `author`.
      type: object
      required: [title, titleAr, text, details, imageUrls, isHidden, isAuthorSuspended]
      properties:
        title: { type: string, description: A listing's title or the name of a review's entry; otherwise empty. }
        titleAr: { type: string, description: Empty when unknown. }
        text: { type: string }
        details:
          type: array
          items: { type: string }
          description: The item's other text, such as a link, poll options or a book's author.
        imageUrls: { type: array, items: { type: string } }
        isHidden: { type: boolean }
        author: { $ref: '#/components/schemas/UserSummary' }
        isAuthorSuspended:
          type: boolean
          description: For a review, suspended for that review; otherwise, suspended for anything but a review.
    EntryPreview:
      description: A catalog entry. Its suggester is never named, because that is often the author of its first review.
      type: object
      required: [id, type, status, name, nameAr, department, code, city, countryCode]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/EntryType' }
        status: { $ref: '#/components/schemas/EntryStatus' }
        name: { type: string, description: The title of a course. }
        nameAr: { type: string }
        department: { type: string }
        code: { type: string }
        city: { type: string }
        countryCode: { type: string }
        university: { $ref: '#/components/schemas/UniversitySummary' }
    ReasonSummary:
      description: The open reports of one item that give one reason.
      type: object
      required: [reason, reportCount, notes]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
        reportCount: { type: integer }
        notes: { type: array, items: { type: string }, description: The latest five. }
    QueueItem:
      type: object
      required: [targetType, targetId, reasons]
      properties:
        targetType: { $ref: '#/components/schemas/ModerationTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        content: { $ref: '#/components/schemas/ContentPreview' }
        reasons:
          type: array
          items: { $ref: '#/components/schemas/ReasonSummary' }
          description: Empty for an entry, a correction and a hidden item that its author edited.
        entry: { $ref: '#/components/schemas/EntryPreview' }
        correction: { $ref: '#/components/schemas/Correction' }
    QueuePage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QueueItem' } }
        nextPage: { type: string, nullable: true }
    Decision:
      description: '`content` is absent once the item is deleted, and `reversal` once the decision cannot be reversed.'
      type: object
      required: [id, action, targetType, targetId, isAutomatic, changes, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        action: { $ref: '#/components/schemas/ModerationAction' }
        targetType: { $ref: '#/components/schemas/ModerationTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        isAutomatic: { type: boolean }
        moderatorName: { type: string }
        authorName: { type: string, description: Absent for a review and an assistant reply. }
        content: { $ref: '#/components/schemas/ContentPreview' }
        entry: { $ref: '#/components/schemas/EntryPreview' }
        mergedInto: { $ref: '#/components/schemas/EntryPreview' }
        changes: { type: array, items: { $ref: '#/components/schemas/FieldChange' } }
        reversal: { $ref: '#/components/schemas/ModerationAction' }
        createdAt: { type: string, format: date-time }
    DecisionPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Decision' } }
        nextPage: { type: string, nullable: true }

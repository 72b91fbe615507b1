paths:
  /cities:
    get:
      operationId: searchCities
      summary: Find up to 20 cities of the built-in list by their Latin or Arabic name.
      x-access: guest
      parameters:
        - name: q
          in: query
          description: Empty for the largest cities.
          allowEmptyValue: true
          schema: { $ref: '#/components/schemas/SearchText' }
        - name: country
          in: query
          allowEmptyValue: true
          schema: { type: string, maxLength: 2, pattern: '^([A-Za-z]{2})?$' }
      responses:
        '200':
          description: Exact names first, then by population. There is one page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CityList' }
  /suggestions:
    post:
      operationId: createSuggestion
      summary: Create a pending university, professor or course.
      description: |
        A course code that the university already has returns that course. A repeat of the caller's own
        pending suggestion returns that entry. An account has at most 20 pending entries of each type.
      x-access: student
      x-rate-limit: 20
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Suggestion' }
      responses:
        '201':
          description: The entry, which the caller can review at once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestedEntry' }
  /corrections:
    post:
      operationId: createCorrection
      summary: Propose a change to a catalog entry, for a moderator to apply.
      description: An account has at most 20 open corrections.
      x-access: student
      x-rate-limit: 20
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionRequest' }
      responses:
        '201':
          description: The correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Correction' }
components:
  schemas:
    City:
      type: object
      required: [id, name, nameAr, region, countryCode, lat, lng]
      properties:
        id: { type: string, description: The GeoNames ID. }
        name: { type: string }
        nameAr: { type: string, description: Empty when unknown. }
        region: { type: string, description: The state code of a city in the United States; otherwise empty. }
        countryCode: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    CityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/City' } }
    Suggestion:
      type: object
      required: [type, name]
      properties:
        type: { $ref: '#/components/schemas/EntryType' }
        name: { type: string, minLength: 2, maxLength: 200, description: 'For a course, its title.' }
        nameAr: { type: string, maxLength: 200, description: For a university or a professor. }
        universityId: { $ref: '#/components/schemas/Id' }
        department: { type: string, maxLength: 120, description: For a professor. }
        code: { type: string, maxLength: 30, description: Required for a course. }
        cityId: { type: string, maxLength: 20, description: Required for a university. }
    SuggestedEntry:
      type: object
      required: [id, type, name, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/EntryType' }
        name: { type: string }
        code: { type: string, description: Present for a course. }
        status: { $ref: '#/components/schemas/EntryStatus' }
    EntryChanges:
      description: New values for a catalog entry. An absent field is unchanged.
      type: object
      properties:
        name: { type: string, minLength: 2, maxLength: 200, description: 'For a course, its title.' }
        nameAr: { type: string, maxLength: 200, description: For a university or a professor. }
        department: { type: string, maxLength: 120, description: For a professor. }
        code: { type: string, minLength: 1, maxLength: 30, description: For a course. }
        cityId: { type: string, minLength: 1, maxLength: 20, description: For a university. }
    CorrectionRequest:
      type: object
      required: [targetType, targetId, changes]
      properties:
        targetType: { $ref: '#/components/schemas/EntryType' }
        targetId: { $ref: '#/components/schemas/Id' }
        changes: { $ref: '#/components/schemas/EntryChanges' }
        note: { type: string, maxLength: 500 }
    CorrectionStatus: { type: string, enum: [open, applied, rejected] }
    EntryField: { type: string, enum: [name, nameAr, department, code, city] }
    FieldChange:
      type: object
      required: [field, oldValue, newValue]
      properties:
        field: { $ref: '#/components/schemas/EntryField' }
        oldValue: { type: string, description: The entry's current value. }
        newValue: { type: string }
    Correction:
      type: object
      required: [id, targetType, targetId, targetName, changes, note, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/EntryType' }
        targetId: { $ref: '#/components/schemas/Id' }
        targetName: { type: string }
        changes: { type: array, items: { $ref: '#/components/schemas/FieldChange' } }
        note: { type: string }
        status: { $ref: '#/components/schemas/CorrectionStatus' }
        createdAt: { type: string, format: date-time }

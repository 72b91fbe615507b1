paths:
  /search:
    get:
      operationId: searchEntries
      summary: Find universities, professors and courses by any spelling, in Arabic or Latin script.
      description: |
        Exact matches are first, then the viewer's university and country, then the most reviewed.
        A pending entry is found only by the student who suggested it. Without `q`, the list holds the
        entries that pass the filters. A list ends after a few hundred of the best matches.
      x-access: guest
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { $ref: '#/components/schemas/SearchText' } }
        - { name: type, in: query, allowEmptyValue: true, schema: { $ref: '#/components/schemas/EntryType' } }
        - name: country
          in: query
          description: An ISO 3166-1 alpha-2 code, in either case.
          allowEmptyValue: true
          schema: { type: string, pattern: '^([A-Za-z]{2})?$' }
        - { name: universityId, in: query, allowEmptyValue: true, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of matches, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResults' }
  /search/duplicates:
    get:
      operationId: listLikelyDuplicates
      summary: List up to five entries that a new entry would probably duplicate.
      x-access: guest
      parameters:
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/EntryType' } }
        - { name: name, in: query, allowEmptyValue: true, schema: { $ref: '#/components/schemas/SearchText' } }
        - { name: nameAr, in: query, allowEmptyValue: true, schema: { $ref: '#/components/schemas/SearchText' } }
        - { name: code, in: query, allowEmptyValue: true, schema: { $ref: '#/components/schemas/SearchText' } }
        - { name: country, in: query, schema: { type: string, pattern: '^[A-Za-z]{2}$' } }
        - { name: universityId, in: query, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The likely duplicates, best first, in one page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResults' }
components:
  schemas:
    SearchText: { type: string, maxLength: 200 }
    SearchResults:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EntrySummary' } }
        nextPage: { type: string, nullable: true }

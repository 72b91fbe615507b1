paths:
  /listings:
    get:
      operationId: listListings
      summary: Search the books on sale, newest first. A sold book leaves the list 7 days after the sale.
      x-access: guest
      parameters:
        - name: universityId
          in: query
          description: All universities when absent.
          schema: { $ref: '#/components/schemas/Id' }
        - name: q
          in: query
          description: Prefixes of words in the title, author or course code, or an ISBN in either form.
          allowEmptyValue: true
          schema: { type: string, maxLength: 200 }
        - name: courseId
          in: query
          description: Only the unsold books whose course code is that of this course.
          schema: { $ref: '#/components/schemas/Id' }
        - name: condition
          in: query
          description: Repeat the parameter to match several conditions.
          schema: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/ListingCondition' } }
        - name: currency
          in: query
          description: Required with minPrice or maxPrice.
          schema: { $ref: '#/components/schemas/CurrencyCode' }
        - { name: minPrice, in: query, schema: { $ref: '#/components/schemas/Price' } }
        - { name: maxPrice, in: query, schema: { $ref: '#/components/schemas/Price' } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of listings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPage' }
    post:
      operationId: createListing
      summary: List a book at the seller's university.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingInput' }
      responses:
        '201':
          description: The listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
  /listings/{id}:
    get:
      operationId: getListing
      summary: Get a listing. Only its seller and moderators can read a hidden one.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
    put:
      operationId: updateListing
      summary: Replace the content of an own listing; an absent optional field is cleared.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingInput' }
      responses:
        '200':
          description: The updated listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
    delete:
      operationId: deleteListing
      summary: Delete an own listing and its photos. Its chats and ratings remain.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The listing was deleted.
  /listings/{id}/status:
    put:
      operationId: setListingStatus
      summary: Mark an own listing as active, reserved or sold.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingStatusUpdate' }
      responses:
        '200':
          description: The updated listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
  /me/listings:
    get:
      operationId: listMyListings
      summary: List the viewer's listings in every status, newest first.
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page of listings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPage' }
  /currencies:
    get:
      operationId: listCurrencies
      summary: List the currencies that a price can have.
      x-access: guest
      responses:
        '200':
          description: All currencies, ordered by code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CurrencyList' }
components:
  schemas:
    ListingCondition: { type: string, enum: [new, like_new, good, fair] }
    SaleStatus: { type: string, enum: [active, reserved, sold] }
    ListingStatus: { type: string, enum: [active, reserved, sold, hidden] }
    CurrencyCode: { type: string, minLength: 3, maxLength: 3, example: SAR, description: An ISO 4217 code. }
    Price:
      type: number
      format: double
      minimum: 0
      maximum: 10000
      description: Stored exactly. It may have no more decimals than its currency.
    Currency:
      type: object
      required: [code, decimalCount, countryCodes]
      properties:
        code: { type: string }
        decimalCount: { type: integer }
        countryCodes:
          type: array
          items: { type: string }
          description: The countries whose default currency this is.
    CurrencyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Currency' } }
    ListingInput:
      type: object
      required: [title, condition, price, currency]
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        author: { type: string, maxLength: 150, nullable: true }
        isbn:
          type: string
          maxLength: 50
          nullable: true
          description: An ISBN-10 or ISBN-13. Separators, an "ISBN" label and Arabic digits are accepted.
        courseCode: { type: string, maxLength: 30, nullable: true }
        condition: { $ref: '#/components/schemas/ListingCondition' }
        price: { $ref: '#/components/schemas/Price' }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        photoUrls: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/UploadUrl' } }
        description: { type: string, maxLength: 1000 }
    ListingStatusUpdate:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/SaleStatus' }
        buyerId:
          $ref: '#/components/schemas/Id'
      description: With the status `sold`, `buyerId` names a buyer who wrote in a chat of this listing and may then rate the seller.
    Seller:
      type: object
      required: [id, displayName, rating, ratingCount, saleCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        rating: { type: number, format: double, nullable: true, description: The mean of the buyers' ratings. }
        ratingCount: { type: integer }
        saleCount: { type: integer, description: The number of sales to a named buyer. }
    Listing:
      type: object
      required:
        - id
        - sellerId
        - seller
        - universityId
        - title
        - author
        - isbn
        - courseCode
        - courseId
        - condition
        - price
        - currency
        - photoUrls
        - description
        - status
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sellerId: { $ref: '#/components/schemas/Id' }
        seller: { $ref: '#/components/schemas/Seller' }
        universityId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        author: { type: string, nullable: true }
        isbn: { type: string, nullable: true, description: Without separators. }
        courseCode: { type: string, nullable: true }
        courseId: { type: string, nullable: true, description: The university's course that has this course code. }
        condition: { $ref: '#/components/schemas/ListingCondition' }
        price: { $ref: '#/components/schemas/Price' }
        currency: { type: string }
        photoUrls: { type: array, items: { type: string } }
        description: { type: string }
        status: { $ref: '#/components/schemas/ListingStatus' }
        createdAt: { type: string, format: date-time }
    ListingPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextPage: { type: string, nullable: true }

paths:
  /uploads:
    post:
      operationId: createUpload
      summary: Store a JPEG, PNG or WebP image of at most 800 KB and 1,600 px per side.
      description: |
        The image is rotated upright and re-encoded as JPEG without metadata. An upload that is not
        attached to a post or a listing is deleted after 7 days. A full disk answers 507 `storage_full`.
      x-access: student
      x-rate-limit: 30
      x-max-body-bytes: 836000
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
  /uploads/{id}:
    get:
      operationId: getUploadImage
      summary: Get an uploaded image.
      description: While its post or listing is hidden, the image and its thumbnail are 404 except to the author and moderators.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Image' }
  /uploads/{id}/thumbnail:
    get:
      operationId: getUploadThumbnail
      summary: Get an uploaded image at no more than 800 px per side.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Image' }
components:
  responses:
    Image:
      description: The image, which never changes.
      headers:
        Cache-Control: { required: true, schema: { type: string } }
      content:
        image/jpeg:
          schema: { type: string, format: binary }
  schemas:
    UploadUrl:
      type: string
      maxLength: 100
      description: The server-relative `url` of `POST /uploads`. Append `/thumbnail` for the size that lists show.
    Upload:
      type: object
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/UploadUrl' }
